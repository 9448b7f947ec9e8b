import { router } from 'expo-router';

export const backToDevices = (): void => router.dismissTo('/devices');
