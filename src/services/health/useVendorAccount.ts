import { useQuery } from '@tanstack/react-query';
import type { DeviceLink } from '../../../domain/activity/deviceLink.ts';
import { VENDOR_RETURN_URL } from '../../../domain/activity/vendorAuthorization.ts';
import { unwrapResponse } from '../../api/unwrapResponse';
import { usePlatformServices } from '../../platform/PlatformServices';
import { useCurrentProfile } from '../data/useCurrentProfile';
import { useAccount } from '../session/useAccount';

const CONNECTION_PATH = '/profiles/{profileId}/google-health/connection';

/** Each action needs the server, and resolves once its result has been pulled. */
type VendorAccount = {
  /** Undefined until the server has answered. */
  isConfigured: boolean | undefined;
  /** Returns false if the user canceled at Google. */
  connectAccount: () => Promise<boolean>;
  /** Returns the link's status after the import. */
  importNow: () => Promise<DeviceLink['status'] | undefined>;
  disconnectAccount: () => Promise<void>;
};

export function useVendorAccount(): VendorAccount {
  const { api, records, sync } = useAccount();
  const { links } = usePlatformServices();
  const profileId = useCurrentProfile().id;
  const params = { path: { profileId } };
  const { data } = useQuery({
    queryKey: ['googleHealth'],
    queryFn: () => unwrapResponse(api.GET('/google-health')),
    refetchOnReconnect: true,
  });

  async function connectAccount(): Promise<boolean> {
    const { url } = await unwrapResponse(
      api.POST('/profiles/{profileId}/google-health/authorizations', { params }),
    );
    const redirectUrl = await links.openAuthSession(url, VENDOR_RETURN_URL);
    const { searchParams } = new URL(redirectUrl ?? VENDOR_RETURN_URL);
    const [state, code] = [searchParams.get('state'), searchParams.get('code')];
    if (!state || !code) return false;

    await unwrapResponse(api.POST(CONNECTION_PATH, { params, body: { state, code } }));
    await sync.syncNow();
    return true;
  }

  async function importNow(): ReturnType<VendorAccount['importNow']> {
    await unwrapResponse(
      api.POST('/profiles/{profileId}/google-health/imports', { params }),
    ).finally(sync.syncNow);
    const deviceLinks = await records.listRecords(profileId, 'device-links');
    return deviceLinks.find(({ provider }) => provider === 'googleHealth')?.status;
  }

  async function disconnectAccount(): Promise<void> {
    await unwrapResponse(api.DELETE(CONNECTION_PATH, { params }));
    await sync.syncNow();
  }

  return { isConfigured: data?.isConfigured, connectAccount, importNow, disconnectAccount };
}
