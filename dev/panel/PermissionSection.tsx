import {useStore} from 'zustand';
import type {FakeServices} from '../fakes/createFakeServices';
import type {FakePermission} from '../fakes/FakePermission';
import {ChoiceRow, Note, Section, SwitchRow} from './controls';

export function PermissionSection({services}: {services: FakeServices}) {
  const permissions = {
    Camera: services.camera.permission,
    Location: services.location.permission,
    Notifications: services.push.permission,
  };
  const {promptAnswer} = useStore(permissions.Camera.store);
  const {openCount} = useStore(services.systemSettings.store);

  return (
    <Section title="Permissions">
      {Object.entries(permissions).map(([label, permission]) => (
        <PermissionRow key={label} label={label} permission={permission} />
      ))}
      <SwitchRow
        label="Allow when asked"
        detail="The answer to a system prompt"
        isOn={promptAnswer === 'granted'}
        onChange={isOn =>
          Object.values(permissions).forEach(permission =>
            permission.setPromptAnswer(isOn ? 'granted' : 'denied'),
          )
        }
      />
      {openCount > 0 && (
        <Note>
          The app opened Settings. Change a permission, then switch “App in
          background” on and off.
        </Note>
      )}
    </Section>
  );
}

interface PermissionRowProps {
  label: string;
  permission: FakePermission;
}

function PermissionRow({label, permission}: PermissionRowProps) {
  const {status} = useStore(permission.store);

  return (
    <ChoiceRow
      label={label}
      options={[
        ['undetermined', 'Ask'],
        ['granted', 'Allow'],
        ['denied', 'Deny'],
      ]}
      value={status}
      onChange={value => permission.setStatus(value)}
    />
  );
}
