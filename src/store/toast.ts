import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'success' | 'danger';
}

export const useToast = create<{ toast?: Toast }>(() => ({}));

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToast.setState({ toast: { message, tone } });
}
