import { Redirect } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useStaff } from '../../lib/session';

/** The server refuses a caretaker anyway. This spares them a screen on which nothing works. */
export function adminOnly(AdminScreen: ComponentType): () => ReactNode {
  return function AdminOnly() {
    return useStaff().role === 'admin' ? <AdminScreen /> : <Redirect href="/" />;
  };
}
