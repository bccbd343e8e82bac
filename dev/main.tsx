import '@fontsource-variable/inter/wght.css';
import '@fontsource-variable/inter/wght-italic.css';
import '../global.css';
import './preview/preview.css';
import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { addFakeViews } from './fakes/FakeViews';
import { ControlPanel } from './preview/ControlPanel';
import { PhoneFrame } from './preview/PhoneFrame';
import { startPreviewDevice } from './preview/startPreviewDevice';

const { device$, services } = await startPreviewDevice();
addFakeViews(services, device$);

createRoot(document.getElementById('root') ?? document.body).render(
  <>
    <PhoneFrame>
      <App services={services} />
    </PhoneFrame>
    <ControlPanel device$={device$} />
  </>
);
