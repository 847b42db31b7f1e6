export interface AuthorizationBrowser {
  /** Resolves to the URL that the OAuth provider redirects to, or to `null` when the user closes the page. */
  openAuthorization(authorizationUrl: string, redirectUri: string): Promise<string | null>;
}
