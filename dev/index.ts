import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { takeLaunchOptions } from './preview/launchOptions';
import { Preview } from './preview/Preview';
import { createPreviewServices } from './preview/previewServices';

const options = takeLaunchOptions();
const services = createPreviewServices(options.system ?? {});

// Breaks Korean lines between words, as lineBreakStrategyIOS does on an iPhone.
document.body.style.wordBreak = 'keep-all';

registerRootComponent(() => createElement(Preview, { services, options }));
