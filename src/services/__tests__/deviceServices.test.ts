import { openBrowserAsync } from 'expo-web-browser';

import { deviceServices } from '../deviceServices';

jest.mock('../database/deviceRepository', () => ({ openDeviceRepository: jest.fn() }));
jest.mock('../device/captureView', () => ({ captureView: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'de-DE', currencyCode: 'EUR' },
    { languageTag: 'en-US', currencyCode: 'USD' },
  ],
}));

describe('deviceServices', () => {
  it("uses the user's first locale", () => {
    expect(deviceServices.locale).toEqual({ languageTag: 'de-DE', currencyCode: 'EUR' });
  });

  it('opens a link in the system browser', async () => {
    await deviceServices.openLink('https://shop.example/sofa');

    expect(openBrowserAsync).toHaveBeenLastCalledWith('https://shop.example/sofa');
  });

  it('rejects when Android has no browser', async () => {
    jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error('No matching browser activity'));

    await expect(deviceServices.openLink('https://shop.example/sofa')).rejects.toThrow('browser');
  });
});
