import type english from '../i18n/en/app.json';
import { createRequiredContext } from './createRequiredContext';

export type ToastKey = keyof typeof english.toast;

export const [ToastContext, useToast] =
  createRequiredContext<(key: ToastKey, undo?: () => void) => void>('toast');
