import { useToast } from '@/components/ui/toast';
import { useDevice } from '@/lib/device/DeviceContext';
import { getErrorMessage } from '@/lib/services/errors';

/** Reports a failed action with a toast, and with a haptic for a user who is watching the mat. */
export function useShowError(): (error: unknown) => void {
  const device = useDevice();
  const showToast = useToast();
  return (error) => {
    device.playHaptic('error');
    showToast(getErrorMessage(error), 'error');
  };
}
