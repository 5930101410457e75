const REJECTIONS = {
    INVALID_REQUEST: [400, 'The request is not valid.', 'A requisição não é válida.'],
    INVALID_CREDENTIALS: [401, 'Incorrect username or password', 'Usuário ou senha incorretos'],
    INVALID_CODE: [401, 'Incorrect code', 'Código incorreto'],
    CODE_ALREADY_USED: [401, 'This code was already used.', 'Este código já foi usado.'],
    SESSION_EXPIRED: [401, 'Session expired.', 'Sessão expirada.'],
    FORBIDDEN: [403, 'Your profile does not allow this.', 'Seu perfil não permite esta operação.'],
    NOT_FOUND: [404, 'Record not found.', 'Registro não encontrado.'],
    DATABASE_NOT_FOUND: [404, 'Database not found.', 'Base de dados não encontrada.'],
    ALREADY_APPROVED: [409, 'This transfer was already approved.', 'Esta transferência já foi aprovada.'],
    ALREADY_CANCELED: [409, 'This settlement was already canceled.', 'Esta baixa já foi cancelada.'],
    INVALID_STATUS: [409, 'The current status does not allow this.', 'A situação atual não permite esta operação.'],
    RECORD_CHANGED: [409, 'The amount of this transfer has changed.', 'O valor desta transferência foi alterado.'],
    CHALLENGE_EXPIRED: [410, 'This sign-in has expired.', 'Esta tentativa de acesso expirou.'],
    INVALID_PIN: [422, 'Incorrect PIN', 'Senha de transação incorreta'],
    INVALID_PASSWORD: [422, 'Incorrect password', 'Senha incorreta'],
    INVALID_REASON: [422, 'The reason must have 5 to 500 characters.', 'O motivo deve ter de 5 a 500 caracteres.'],
    PIN_LOCKED: [423, 'Payments are locked after 3 wrong PINs.', 'Pagamentos bloqueados após 3 senhas incorretas.'],
    RATE_LIMITED: [429, 'Too many attempts.', 'Muitas tentativas.']
} satisfies Record<string, [status: number, english: string, portuguese: string]>;

type RejectionCode = keyof typeof REJECTIONS;

function getRejectionMessage(code: RejectionCode, language = 'en'): string {
    const [, english, portuguese] = REJECTIONS[code];
    return language.toLowerCase().startsWith('pt') ? portuguese : english;
}

/** Thrown by a route to answer with a 4xx and the contract's error body. */
export class RejectionError extends Error {
    readonly code: RejectionCode;
    readonly details: { attemptsRemaining?: number; retryAfterMs?: number };

    constructor(code: RejectionCode, details: RejectionError['details'] = {}) {
        super(`Request rejected with code ${code}`);
        this.code = code;
        this.details = details;
    }

    toResponse(language: string | undefined): Response {
        const { attemptsRemaining, retryAfterMs } = this.details;
        return Response.json(
            { code: this.code, message: getRejectionMessage(this.code, language), attemptsRemaining },
            {
                status: REJECTIONS[this.code][0],
                headers: retryAfterMs ? { 'Retry-After': String(Math.ceil(retryAfterMs / 1000)) } : {}
            }
        );
    }
}
