import { Stack } from 'expo-router';
import { WorkspaceProvider } from '../../context/WorkspaceContext';
import { useSession } from '../../context/SessionContext';
import { useSync } from '../../hooks/useSync';

export const unstable_settings = { anchor: '(tabs)' };

function SignedIn() {
  useSync();
  return <Stack screenOptions={{ headerShown: false }} />;
}

export default function AccountLayout() {
  const accountId = useSession()?.accountId;
  if (!accountId) return null;
  return (
    <WorkspaceProvider key={accountId} accountId={accountId}>
      <SignedIn />
    </WorkspaceProvider>
  );
}
