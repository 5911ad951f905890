import { useAtomValue } from 'jotai';

import type { Services } from '@/services/types';
import { servicesAtom } from '@/store/services';

export function useServices(): Services {
  return useAtomValue(servicesAtom);
}
