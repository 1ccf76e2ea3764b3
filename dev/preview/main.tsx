import { createRoot } from 'react-dom/client';
import { systemClock } from '../../src/device/clock';
import i18n from '../../src/i18n';
import { linkTo } from '../../src/services/serverLink';
import DevApp from '../phone/DevApp';
import { devBilling } from '../phone/devBilling';
import { browserDevice } from './browserDevice';

const server = linkTo(`${location.origin}/api`);
i18n.on('languageChanged', language => (document.documentElement.lang = language));

createRoot(document.querySelector('#phone') as Element).render(
  <DevApp
    device={{ ...browserDevice, billing: devBilling(server) }}
    server={server}
    clock={systemClock}
  />,
);
