import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {storePendingSession} from './preview/pendingSession';
import {createPhone} from './preview/createPhone';
import {PhoneSafeArea} from './preview/PhoneSafeArea';
import {PreviewPage} from './preview/PreviewPage';

const phone = createPhone();

storePendingSession(phone.services).then(() => {
  createRoot(document.getElementById('root')!).render(
    <PreviewPage phone={phone}>
      <App services={phone.services} SafeAreaRoot={PhoneSafeArea} />
    </PreviewPage>,
  );
  // End-to-end tests and the browser console control the fakes through this global.
  window.phone = phone;
});
