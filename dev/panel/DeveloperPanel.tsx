import type {Phone} from '../preview/createPhone';
import {CardSection, LoginSection} from './AccountSections';
import {CameraSection} from './CameraSection';
import {ActionButton} from './controls';
import {InboxSection} from './InboxSection';
import {LocationSection} from './LocationSection';
import {NetworkSection} from './NetworkSection';
import {NotificationSection} from './NotificationSection';
import './panel.css';
import {PermissionSection} from './PermissionSection';
import {PhoneSection} from './PhoneSection';
import {WalletSection} from './WalletSection';

export function DeveloperPanel({phone}: {phone: Phone}) {
  const {services} = phone;

  return (
    <aside className="panel" aria-label="Developer panel">
      <header className="panel-header">
        <h1>
          Homestand <span>Developer panel</span>
        </h1>
        <ActionButton label="Relaunch app" onClick={phone.relaunchApp} />
        <ActionButton label="Erase phone" onClick={phone.erasePhone} />
      </header>
      <div className="panel-columns">
        <div>
          <InboxSection />
          <LoginSection phone={phone} />
          <CameraSection camera={services.camera} />
          <NotificationSection phone={phone} />
          <CardSection />
        </div>
        <div>
          <NetworkSection network={services.network} />
          <PermissionSection services={services} />
          <PhoneSection phone={phone} />
          <LocationSection location={services.location} />
          <WalletSection wallet={services.wallet} />
        </div>
      </div>
    </aside>
  );
}
