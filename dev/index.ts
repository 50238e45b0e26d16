import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { takeLaunchOptions } from './preview/launchOptions';
import { applyPhoneStyles } from './preview/phoneStyles';
import { Preview } from './preview/Preview';
import { createPreviewServices } from './preview/previewServices';

const options = takeLaunchOptions();
const services = createPreviewServices(options.system ?? {});

applyPhoneStyles();

registerRootComponent(() => createElement(Preview, { services, options }));
