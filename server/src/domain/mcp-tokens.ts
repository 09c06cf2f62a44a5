/** The number of unrevoked tokens that one user can have. */
export const MAX_MCP_TOKEN_COUNT = 20;
