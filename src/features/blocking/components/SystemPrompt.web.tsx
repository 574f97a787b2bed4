export { PretendPrompt as SystemPrompt } from '../preview/PretendPrompt';
