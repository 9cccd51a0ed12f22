// The server declares these limits, and the app reads them from its generated schemas.
import {
  ImportUploadSchema,
  LogWriteSchema,
  ProfileCreateSchema,
  ProfileUpdateSchema,
  ReportCreateSchema,
  SearchQuerySchema,
  TasteMatchSchema,
} from './generated/schemas.gen';

const { handle, display_name } = ProfileCreateSchema.properties;
const [rating] = LogWriteSchema.properties.rating.anyOf;

export const HANDLE_PATTERN = new RegExp(handle.pattern);
export const MIN_HANDLE_LENGTH = handle.minLength;
export const MAX_HANDLE_LENGTH = handle.maxLength;
export const MAX_DISPLAY_NAME_LENGTH = display_name.maxLength;
export const MAX_BIO_LENGTH = ProfileUpdateSchema.properties.bio.anyOf[0].maxLength;
export const MAX_REVIEW_LENGTH = LogWriteSchema.properties.review.anyOf[0].maxLength;
export const MAX_REPORT_DETAILS_LENGTH = ReportCreateSchema.properties.details.anyOf[0].maxLength;
export const MAX_QUERY_LENGTH = SearchQuerySchema.maxLength;
export const MIN_SHARED_COUNT = TasteMatchSchema.properties.percent['x-min-shared-count'];
export const MIN_LISTENED_ON = LogWriteSchema.properties.listened_on.formatMinimum;
export const MIN_RATING = rating.minimum;
export const MAX_RATING = rating.maximum;
export const RATING_STEP = rating.multipleOf;
export const MAX_UPLOAD_BYTES = ImportUploadSchema.properties.file.maxLength;
export const MAX_UPLOAD_MEGABYTES = MAX_UPLOAD_BYTES / 1024 ** 2;
export const MAX_IMPORT_EPISODE_COUNT = ImportUploadSchema.properties.file['x-max-played-episodes'];
