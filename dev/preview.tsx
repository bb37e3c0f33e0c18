import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {createPhone} from './preview/createPhone';
import {PhoneSafeArea} from './preview/PhoneSafeArea';
import {PreviewPage} from './preview/PreviewPage';

const phone = createPhone();

// End-to-end tests and the browser console control the fakes through this global.
window.phone = phone;

createRoot(document.getElementById('root')!).render(
  <PreviewPage phone={phone}>
    <App services={phone.services} SafeAreaRoot={PhoneSafeArea} />
  </PreviewPage>,
);
