import type { ReactElement } from "react";
import { goBack } from "@/components/navigation";
import { elementContentSchema } from "@/domain/records/element";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { ElementForm } from "./ElementForm";
import { ElementRoute } from "./ElementRoute";
import { saveElementContent } from "./elementWrites";

export function EditElementScreen(): ReactElement {
  const { userId } = useCurrentUser();
  return (
    <ElementRoute>
      {(element) => (
        <ElementForm
          titlePrefix="Edit"
          backHref={routes.element(element.id)}
          defaultValues={elementContentSchema.parse(element)}
          onSubmit={async (content) => {
            await saveElementContent(userId, element.id, content);
            goBack(routes.element(element.id));
          }}
        />
      )}
    </ElementRoute>
  );
}
