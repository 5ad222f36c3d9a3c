import { useState, type ReactElement } from "react";
import { z } from "zod";
import { IconButton } from "@/components/ui/IconButton";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import { emailSchema } from "@/domain/records/fields";

const MIN_PASSWORD_LENGTH = 8;

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, "Enter your password."),
});

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use ${MIN_PASSWORD_LENGTH} characters or more.`);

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

export function NewPasswordField(props: CredentialFieldProps): ReactElement {
  return (
    <PasswordField
      autoComplete="new-password"
      hint={`${MIN_PASSWORD_LENGTH} characters or more.`}
      {...props}
    />
  );
}
