import {useEffect} from 'react';
import {useStore} from 'zustand';
import type {CameraService, CameraViewProps} from '../../src/platform/camera';
import type {PermissionStatus} from '../../src/platform/types';
import {CameraScene} from './CameraScene';
import {FakePermission} from './FakePermission';
import {ObservableFake} from './ObservableFake';

export const FRAME_INTERVAL_MS = 100;

export interface FakeCameraState {
  /** The text of the QR code that is held in front of the lens. */
  codeInView: string | null;
  /** True while a CameraView is mounted with isActive. */
  isActive: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  /** An active CameraView reports an error and delivers no frames. */
  isFailing: boolean;
}

export class FakeCamera
  extends ObservableFake<FakeCameraState>
  implements CameraService
{
  readonly permission = new FakePermission();
  /** The props of the mounted CameraView. */
  viewProps: CameraViewProps | null = null;

  constructor() {
    super({
      codeInView: null,
      isActive: false,
      hasTorch: true,
      isTorchOn: false,
      isFailing: false,
    });
  }

  readonly CameraView = (props: CameraViewProps) => (
    <FakeCameraView camera={this} {...props} />
  );

  async getPermission(): Promise<PermissionStatus> {
    return this.permission.state.status;
  }

  async requestPermission(): Promise<PermissionStatus> {
    return this.permission.request();
  }

  /** Holds a code in view: one frame at once, then one every FRAME_INTERVAL_MS. */
  presentCode(text: string): void {
    this.setState({codeInView: text});
  }

  removeCode(): void {
    this.setState({codeInView: null});
  }

  /** Delivers a single frame that holds text, if the camera is capturing. */
  emitFrame(text: string): void {
    if (this.state.isActive && !this.state.isFailing) {
      this.viewProps?.onCodeScanned(text);
    }
  }

  setFailing(isFailing: boolean): void {
    this.setState({isFailing});
  }
}

function FakeCameraView({
  camera,
  ...props
}: CameraViewProps & {camera: FakeCamera}) {
  const {isActive, isTorchOn} = props;
  const codeInView = useStore(camera.store, state => state.codeInView);
  const isFailing = useStore(camera.store, state => state.isFailing);

  useEffect(() => {
    camera.viewProps = props;
  });

  useEffect(() => {
    camera.setState({isActive, isTorchOn: isActive && isTorchOn});
    return () => camera.setState({isActive: false, isTorchOn: false});
  }, [camera, isActive, isTorchOn]);

  useEffect(() => {
    if (isActive) {
      camera.viewProps?.onTorchDetected(camera.state.hasTorch);
    }
  }, [camera, isActive]);

  useEffect(() => {
    if (isActive && isFailing) {
      camera.viewProps?.onError(
        new Error('FakeCamera capture failed: isFailing is true'),
      );
    }
  }, [camera, isActive, isFailing]);

  useEffect(() => {
    if (!isActive || codeInView === null) {
      return;
    }
    camera.emitFrame(codeInView);
    const timer = setInterval(
      () => camera.emitFrame(codeInView),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [camera, isActive, codeInView]);

  return <CameraScene isTorchOn={isTorchOn} />;
}
