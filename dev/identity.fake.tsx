import { Modal, ScrollView, View } from "react-native";
import { create } from "zustand";

import { Button } from "@/components/ui/button";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import type { IdentityProvider } from "@/services/interfaces/identity";

import { createTestIdToken, fetchTestLogins, type TestLogin } from "./dev-api";

interface LoginRequest {
  logins: TestLogin[];
  resolve: (login: TestLogin | null) => void;
}

const useLoginRequestStore = create<{ request: LoginRequest | null }>(() => ({ request: null }));

async function askForLogin(apiUrl: string): Promise<TestLogin | null> {
  const logins = await fetchTestLogins(apiUrl);
  const login = await new Promise<TestLogin | null>((resolve) =>
    useLoginRequestStore.setState({ request: { logins, resolve } }),
  );
  useLoginRequestStore.setState({ request: null });
  return login;
}

/** Signs in as `fixedLogin`, or as the login chosen in `TestLoginPicker`. The server verifies the token as Google's. */
export function createFakeIdentityProvider(apiUrl: string, fixedLogin?: TestLogin): IdentityProvider {
  return {
    async requestIdToken() {
      const login = fixedLogin ?? (await askForLogin(apiUrl));
      return login && createTestIdToken(apiUrl, login);
    },
  };
}

export function TestLoginPicker() {
  const request = useLoginRequestStore((state) => state.request);
  return (
    request && (
      <Modal transparent animationType="fade" onRequestClose={() => request.resolve(null)}>
        <View style={{ flex: 1, backgroundColor: "#000000E6" }}>
          <ScrollView
            style={{ width: "100%", maxWidth: 430, alignSelf: "center" }}
            contentContainerStyle={{ flexGrow: 1, justifyContent: "center", gap: 12, padding: 16 }}
          >
            <ListGroup title="Test logins">
              {request.logins.map((login) => (
                <ListRow
                  key={login.subject}
                  title={login.name}
                  subtitle={login.tier}
                  hasChevron
                  onPress={() => request.resolve(login)}
                />
              ))}
            </ListGroup>
            <Button label="Cancel" variant="secondary" onPress={() => request.resolve(null)} />
          </ScrollView>
        </View>
      </Modal>
    )
  );
}
