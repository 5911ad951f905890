import { deviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';

import { injectRepositoryFaults } from './repositoryFaults';
import { addSampleBoard } from './sampleBoard/addSampleBoard';
import { captureView } from './standIns/captureView';
import { createBrowserFileStore } from './standIns/fileStore';
import { createBrowserPermissions } from './standIns/permissions';
import type { Switches } from './switches';

/** Returns the device's services, with a stand-in for each one that a browser lacks. */
export function createBrowserServices(switches: Switches): Services {
  const fileStore = createBrowserFileStore(switches);

  /** The app waits for this at startup, so it is where storage is loaded and seeded. */
  async function openRepository() {
    const [repository] = await Promise.all([
      deviceServices.openRepository(),
      fileStore.loadFiles(),
    ]);
    if (switches.hasSampleBoard) await addSampleBoard(repository, fileStore);
    return repository;
  }

  return {
    ...deviceServices,
    locale: { ...deviceServices.locale, currencyCode: switches.localeCurrency },
    fileStore,
    permissions: createBrowserPermissions(switches),
    openRepository: injectRepositoryFaults(openRepository, switches),
    captureView,
  };
}
