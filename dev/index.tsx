import '../global.css';
import './preview.css';

import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';

import { createPreviewServices } from './createPreviewServices';
import { PhoneFrame } from './PhoneFrame';
import { PreviewApp } from './PreviewApp';
import { seedDiary } from './sampleData/seedDiary';
import { simulator } from './simulator';

const MAX_PHONE_WIDTH_PX = 600;

/** On a phone, pressing a control leaves the focus in the text input. A browser would move it. */
function keepInputFocus(event: MouseEvent): void {
  if (event.target instanceof Element && !event.target.closest('input, textarea'))
    event.preventDefault();
}

async function startApp(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const diaryName = parameters.get('diary') ?? 'sample';
  const services = await createPreviewServices(diaryName);
  await seedDiary(services, diaryName, parameters);

  // Any condition of the simulator can be set from the URL, such as ?storage=failReads.
  Object.assign(simulator, Object.fromEntries(parameters));

  Dimensions.get('window').fontScale = Number(parameters.get('fontScale') ?? 1);
  document.addEventListener('mousedown', keepInputFocus, true);
  document.addEventListener('visibilitychange', () =>
    simulator.setAppStatus(document.hidden ? 'background' : 'active'),
  );

  registerRootComponent(() => <PreviewApp services={services} />);
}

if (window.innerWidth > MAX_PHONE_WIDTH_PX) registerRootComponent(PhoneFrame);
else void startApp();
