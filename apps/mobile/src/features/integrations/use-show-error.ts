import { getErrorText } from '../../api/error-text.ts';
import { useShowToast } from '../../ui/toast.tsx';

export function useShowError(): (error: Error) => void {
  const showToast = useShowToast();
  return (error) => showToast({ message: getErrorText(error) });
}
