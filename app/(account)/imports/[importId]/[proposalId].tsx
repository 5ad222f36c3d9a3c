export { EditProposalScreen as default } from "@/features/handoutImport/EditProposalScreen";
