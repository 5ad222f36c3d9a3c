import { useState, type ReactElement } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";

type CredentialFieldProps = Omit<TextFieldProps, "label">;

export function EmailField(props: CredentialFieldProps): ReactElement {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props: CredentialFieldProps): ReactElement {
  const [isShown, setIsShown] = useState(false);
  const visibilityButton = (
    <IconButton
      icon={isShown ? "eye-off-outline" : "eye-outline"}
      label={isShown ? "Hide password" : "Show password"}
      variant="plain"
      onPress={() => setIsShown(!isShown)}
    />
  );
  return (
    <TextField
      label="Password"
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      control={visibilityButton}
      {...props}
    />
  );
}
