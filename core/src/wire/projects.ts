import { z } from 'zod';

export const projectSchema = z.object({
  id: z.string().describe("The project's accounting code"),
  name: z.string(),
  active: z.boolean(),
});
export type Project = z.infer<typeof projectSchema>;
