import { createDeviceDependencies } from './src/platform/native/device-dependencies';
import { registerApp } from './src/register-app';

registerApp(createDeviceDependencies());
