import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { showToast } from "@/components/ui/Toast";
import { registerForPush } from "@/data/pushRegistration";
import { getServices, type PushMessage } from "@/data/services";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useOpenNotice } from "./useOpenNotice";

/** Keeps this device registered with the PushGateway, if the entry handed one in, until sign-out. */
export function usePushRegistration(): void {
  const { userId } = useCurrentUser();
  const pathname = usePathname();
  const openNotice = useOpenNotice();
  const openMessage = useEffectEvent((message: PushMessage) => openNotice(message));
  const showMessage = useEffectEvent((message: PushMessage) => {
    const isAlreadyOnScreen = pathname === message.href || pathname === routes.notices;
    if (isAlreadyOnScreen) return;
    showToast({ message: message.title, action: { label: "Open", onPress: () => openNotice(message) } });
  });

  useEffect(() => {
    const { pushGateway } = getServices();
    if (!pushGateway) return;
    return registerForPush(pushGateway, userId, {
      onReceive: (message) => showMessage(message),
      onOpen: (message) => openMessage(message),
    });
  }, [userId]);
}
