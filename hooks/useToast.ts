import type english from '../i18n/en/app.json';
import { requiredContext } from './requiredContext';

export type ToastKey = keyof typeof english.toast;

export const [ToastContext, useToast] = requiredContext<(key: ToastKey) => void>('toast');
