import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import type { MethodElement } from "@/domain/records/element";
import { isAssignable } from "@/domain/training/assignments";
import { UpdateDogsSheet } from "./UpdateDogsSheet";

/** Renders nothing for an element that cannot be assigned. */
export function UpdateDogsButton({ element }: { element: MethodElement }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (!isAssignable(element)) return null;
  return (
    <>
      <Button
        label="Update the dogs using this"
        icon="sync"
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <UpdateDogsSheet elementId={element.id} onClose={() => setIsOpen(false)} />}
    </>
  );
}
