import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/adapters';
import { createApp } from '@/app/createApp';

registerRootComponent(createApp(createDeviceServices()));
