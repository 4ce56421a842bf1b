import { AxiosError, type AxiosInstance } from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createApiClient } from '@/api/client';
import { defineDevSwitch } from './menu/dev-switch';

export const networkSwitch = defineDevSwitch({
  id: 'network',
  label: 'Network',
  options: ['online', 'offline'],
});

/** The dev server runs on the computer that serves the JavaScript bundle. */
export function getDevServerUrl(): string {
  const bundleHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundleHost ?? 'localhost'}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

export function createDevApiClient(): AxiosInstance {
  const apiClient = createApiClient(getDevServerUrl());
  apiClient.interceptors.request.use((config) => {
    if (networkSwitch.getValue() === 'offline')
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return config;
  });
  return apiClient;
}
