export { useRecordActions } from "../../../hooks/useRecordActions";
