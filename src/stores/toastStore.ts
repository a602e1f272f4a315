import { create } from 'zustand';

interface ToastState {
  isVisible: boolean;
  height: number;
}

export const useToastStore = create<ToastState>(() => ({ isVisible: false, height: 0 }));
