import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {useBottomPadding} from '../hooks/app/useBottomPadding';

const KEYBOARD_GAP = 12;

interface KeyboardAvoiderProps {
  children: ReactNode;
  className?: string;
}

/**
 * Shrinks above the keyboard on both platforms, since an edge-to-edge Android
 * window does not resize. The keyboard replaces the content's home bar padding.
 */
export function KeyboardAvoider({children, className}: KeyboardAvoiderProps) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={KEYBOARD_GAP - useBottomPadding()}
      className={clsx('flex-1', className)}>
      {children}
    </KeyboardAvoidingView>
  );
}
