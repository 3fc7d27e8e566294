import Toast from '../components/feedback/Toast';
import { useVisibleToast } from '../hooks/useToast';

const ToastHost = ({ onOpenPush }) => {
  const { toast, hideToast } = useVisibleToast();
  if (!toast) return null;

  const openPush = () => {
    hideToast();
    onOpenPush(toast.push);
  };
  return <Toast {...toast} onPress={toast.push && openPush} />;
};

export default ToastHost;
