import { useState, type ReactElement } from "react";
import { z } from "zod";
import { goBack } from "@/components/navigation";
import { Heading, Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { showToast } from "@/components/ui/Toast";
import { callServer } from "@/data/callServer";
import { createId } from "@/data/ids";
import { sendFeedbackCallable } from "@/domain/callables/accounts";
import { feedbackTextSchema } from "@/domain/records/accountRecords";
import { routes } from "@/domain/routes";
import { Field } from "../forms/Field";
import { FormScreen } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";

export function FeedbackScreen(): ReactElement {
  const [feedbackId] = useState(createId);
  const form = useAppForm({
    schema: z.object({ text: feedbackTextSchema }),
    defaultValues: { text: "" },
    async onSubmit({ text }) {
      await callServer(sendFeedbackCallable, { feedbackId, text });
      showToast({ message: "Thank you! We got your feedback." });
      goBack(routes.settings);
    },
  });
  return (
    <FormScreen title="Send feedback" backHref={routes.settings} form={form} submitLabel="Send">
      <Heading variant="title">How are we doing?</Heading>
      <Text color="soft">
        Tell us what works, what doesn&apos;t, or about anything that shouldn&apos;t be here.
      </Text>
      <Field form={form} name="text">
        {(input) => (
          <TextField
            label="Your feedback"
            hint="Your name and email go with it, so that we can reply."
            multiline
            {...input}
          />
        )}
      </Field>
    </FormScreen>
  );
}
