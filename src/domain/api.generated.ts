// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/workspace": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Workspace Entries */
        get: operations["list_workspace_entries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspace/edits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Apply Edits */
        post: operations["apply_edits"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/matches": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Current Matches */
        get: operations["list_current_matches"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/matches/archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Archived Matches */
        get: operations["list_archived_matches"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tenders/{tender_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Tender */
        get: operations["get_tender"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Changes */
        get: operations["list_changes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/matches/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Match Status */
        get: operations["get_match_status"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/matches/check": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Match Check */
        post: operations["request_match_check"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/plan/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Refresh Plan */
        post: operations["refresh_plan"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Profile */
        get: operations["get_profile"];
        /** Save Profile */
        put: operations["save_profile"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profile/threshold": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change Threshold */
        put: operations["change_threshold"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profile/suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Suggest Profile */
        post: operations["suggest_profile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profile/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Preview Profile */
        post: operations["preview_profile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Up */
        post: operations["sign_up"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In */
        post: operations["sign_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/magic": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Magic Link */
        post: operations["request_magic_link"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/magic/consume": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Consume Magic Link */
        post: operations["consume_magic_link"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Account */
        get: operations["get_account"];
        put?: never;
        post?: never;
        /** Delete Account */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/language": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change Language */
        put: operations["change_language"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change Password */
        put: operations["change_password"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tenders/{tender_id}/explanation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Explain Tender */
        post: operations["explain_tender"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tenders/{tender_id}/statistics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Statistics */
        get: operations["get_statistics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cpv/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Search Cpv Codes */
        post: operations["search_cpv_codes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/push-device": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Register Push Device */
        put: operations["register_push_device"];
        post?: never;
        /** Unregister Push Device */
        delete: operations["unregister_push_device"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Health */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /**
         * Account
         * @description Until `password_reset_allowed_until`, a password change needs no current password.
         */
        Account: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Emailverified */
            emailVerified: boolean;
            language: components["schemas"]["Language"];
            /** Haspassword */
            hasPassword: boolean;
            /** Passwordresetalloweduntil */
            passwordResetAllowedUntil: string | null;
        };
        /** AddChecklistItem */
        AddChecklistItem: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "add_checklist_item";
            /** Key */
            key: string;
            /** Text */
            text: string;
        };
        /**
         * AwardSummary
         * @description Winning prices, usually gross. `histogram` has adjacent buckets on a logarithmic scale.
         */
        AwardSummary: {
            /** Minpricepln */
            minPricePln: number;
            /** Lowerquartilepricepln */
            lowerQuartilePricePln: number;
            /** Medianpricepln */
            medianPricePln: number;
            /** Upperquartilepricepln */
            upperQuartilePricePln: number;
            /** Maxpricepln */
            maxPricePln: number;
            /** Medianoffercount */
            medianOfferCount: number | null;
            /** Histogram */
            histogram: components["schemas"]["PriceBucket"][];
            /** Recentawards */
            recentAwards: components["schemas"]["RecentAward"][];
        };
        /**
         * BidSecurity
         * @description With `coverage` other than `whole_tender`, `amount_pln` is the smallest lot's amount.
         */
        BidSecurity: {
            /**
             * State
             * @enum {string}
             */
            state: "not_required" | "amount_stated" | "amount_not_stated";
            /** Amountpln */
            amountPln: number | null;
            /**
             * Coverage
             * @enum {string}
             */
            coverage: "whole_tender" | "every_lot" | "some_lots";
        };
        /**
         * ChangeKind
         * @enum {string}
         */
        ChangeKind: "deadline_moved" | "corrected" | "cancelled" | "result_published";
        /**
         * ChangeSummary
         * @description `id` increases in the order of import.
         */
        ChangeSummary: {
            /** Id */
            id: number;
            /** Tenderid */
            tenderId: string;
            kind: components["schemas"]["ChangeKind"];
            /**
             * Publishedat
             * Format: date-time
             */
            publishedAt: string;
            /** Previousdeadlineat */
            previousDeadlineAt: string | null;
            /** Newdeadlineat */
            newDeadlineAt: string | null;
            /** Lotresults */
            lotResults: components["schemas"]["LotResultSummary"][];
        };
        /** CheckChecklistItem */
        CheckChecklistItem: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "check_checklist_item";
            /** Key */
            key: string;
            /** Ischecked */
            isChecked: boolean;
        };
        /**
         * ChecklistItem
         * @description `key` is an explanation point's key, or a UUID for an item that the user added.
         */
        ChecklistItem: {
            /** Key */
            key: string;
            /** Text */
            text: string;
            /** Ischecked */
            isChecked: boolean;
            /** Iscustom */
            isCustom: boolean;
        };
        /**
         * CpvEntry
         * @description A code as `NNNNNNNN-N`, with its label in the account's language.
         */
        CpvEntry: {
            /** Code */
            code: string;
            /** Label */
            label: string;
        };
        /**
         * CpvProblem
         * @description `expected_code` is the code with its correct check digit.
         */
        CpvProblem: {
            /** Input */
            input: string;
            /**
             * Reason
             * @enum {string}
             */
            reason: "unknown_code" | "wrong_check_digit";
            /** Expectedcode */
            expectedCode: string | null;
        };
        /**
         * CpvSearchRequest
         * @description `query` is words of a label, the start of a code, or a pasted list of codes.
         */
        CpvSearchRequest: {
            /** Query */
            query: string;
        };
        /**
         * CpvSearchResult
         * @description `is_code_list` is true when `entries` are exactly the complete codes in the query.
         */
        CpvSearchResult: {
            /** Entries */
            entries: components["schemas"]["CpvEntry"][];
            /** Problems */
            problems: components["schemas"]["CpvProblem"][];
            /** Iscodelist */
            isCodeList: boolean;
        };
        /**
         * Criterion
         * @description `weight_pct` is null where the notice only ranks its criteria.
         */
        Criterion: {
            /** Name */
            name: string;
            /** Weightpct */
            weightPct: number | null;
        };
        /**
         * DevicePlatform
         * @enum {string}
         */
        DevicePlatform: "ios" | "android";
        /**
         * DurationUnit
         * @enum {string}
         */
        DurationUnit: "days" | "months" | "years";
        /** EditBatch */
        EditBatch: {
            /** Edits */
            edits: components["schemas"]["WorkspaceEdit"][];
        };
        /**
         * EditBatchResult
         * @description Every edit outside `rejected_edits` was applied, superseded or already processed.
         *
         *     `entries` is the current state of the tenders that the batch named.
         */
        EditBatchResult: {
            /** Rejectededits */
            rejectedEdits: components["schemas"]["RejectedEdit"][];
            /** Entries */
            entries: components["schemas"]["WorkspaceEntry"][];
        };
        /**
         * EntitlementStatus
         * @enum {string}
         */
        EntitlementStatus: "active" | "past_due" | "cancelled";
        /**
         * ErrorCode
         * @enum {string}
         */
        ErrorCode: "invalid_request" | "invalid_email" | "password_too_short" | "password_too_long" | "profile_empty" | "invalid_cpv_code" | "checklist_full" | "unauthenticated" | "wrong_credentials" | "wrong_current_password" | "not_found" | "method_not_allowed" | "email_already_registered" | "magic_link_invalid" | "magic_link_expired" | "magic_link_used" | "body_too_large" | "rate_limited" | "explanation_limit_reached" | "internal_error" | "ai_unavailable" | "mail_unavailable" | "push_unavailable" | "database_unavailable";
        /**
         * ErrorResponse
         * @description `message` is for developers. The app selects its own text by `code`.
         */
        ErrorResponse: {
            code: components["schemas"]["ErrorCode"];
            /** Message */
            message: string;
            /** Retryafterseconds */
            retryAfterSeconds: number | null;
        };
        /**
         * ExplanationPoint
         * @description `key` identifies the point's subject across regenerations and languages.
         */
        ExplanationPoint: {
            /** Key */
            key: string;
            /** Text */
            text: string;
            quotation: components["schemas"]["NoticeItem"] | null;
        };
        /**
         * Health
         * @description An unreachable database gives `database_unavailable` instead.
         *
         *     The import fields are null until a daily import has succeeded.
         */
        Health: {
            /**
             * Database
             * @constant
             */
            database: "ok";
            /** Lastimportat */
            lastImportAt: string | null;
            /** Lastimportageseconds */
            lastImportAgeSeconds: number | null;
        };
        /**
         * Language
         * @enum {string}
         */
        Language: "pl" | "en";
        /** LanguageChange */
        LanguageChange: {
            language: components["schemas"]["Language"];
        };
        /** LotDetail */
        LotDetail: {
            /** Number */
            number: number;
            /** Title */
            title: string;
            /** Valuepln */
            valuePln: number | null;
            /** Bidsecuritypln */
            bidSecurityPln: number | null;
            /** Cpvcodes */
            cpvCodes: components["schemas"]["CpvEntry"][];
            /** Criteria */
            criteria: components["schemas"]["Criterion"][];
            duration: components["schemas"]["Period"] | null;
        };
        /**
         * LotOutcome
         * @enum {string}
         */
        LotOutcome: "awarded" | "cancelled" | "undecided";
        /** LotResultSummary */
        LotResultSummary: {
            /** Lotnumber */
            lotNumber: number;
            outcome: components["schemas"]["LotOutcome"];
            /** Offercount */
            offerCount: number | null;
            /** Winningpricepln */
            winningPricePln: number | null;
            /** Winnername */
            winnerName: string | null;
        };
        /**
         * MagicLinkGrant
         * @description `password_revoked` is true when verifying the address removed an earlier password.
         */
        MagicLinkGrant: {
            /** Token */
            token: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            account: components["schemas"]["Account"];
            /** Passwordrevoked */
            passwordRevoked: boolean;
        };
        /** MagicLinkRequest */
        MagicLinkRequest: {
            /** Email */
            email: string;
            /** @default pl */
            language: components["schemas"]["Language"];
        };
        /** MagicLinkToken */
        MagicLinkToken: {
            /** Token */
            token: string;
        };
        /** MarkChangesRead */
        MarkChangesRead: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "mark_changes_read";
            /** Lastreadchangeid */
            lastReadChangeId: number;
        };
        /** MarkOpened */
        MarkOpened: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "mark_opened";
        };
        /**
         * MatchPage
         * @description `older_cursor` loads the next page of `/matches/archive`; null when there is none.
         */
        MatchPage: {
            /** Matches */
            matches: components["schemas"]["MatchSummary"][];
            /** Oldercursor */
            olderCursor: string | null;
        };
        /**
         * MatchStatus
         * @description Counts for the Europe/Warsaw day `quota_date`.
         *
         *     `daily_limit` is null on Standard. `checked_tender_count` is the number of tenders compared
         *     with the profile on the latest day with a check, and null while nothing is imported.
         *     `is_recheck_offered` is true from an upgrade until the next check of all open tenders.
         */
        MatchStatus: {
            /**
             * Quotadate
             * Format: date
             */
            quotaDate: string;
            /** Visiblecount */
            visibleCount: number;
            /** Hiddencount */
            hiddenCount: number;
            /** Dailylimit */
            dailyLimit: number | null;
            /** Checkedtendercount */
            checkedTenderCount: number | null;
            /** Ischecking */
            isChecking: boolean;
            /** Isrecheckoffered */
            isRecheckOffered: boolean;
        };
        /**
         * MatchSummary
         * @description A visible match with the tender's fields that lists, reminders and the calendar read.
         *
         *     `revision` increases whenever the tender changes.
         */
        MatchSummary: {
            /** Tenderid */
            tenderId: string;
            /** Revision */
            revision: number;
            /** Title */
            title: string;
            /** Authorityname */
            authorityName: string;
            /**
             * Publishedat
             * Format: date-time
             */
            publishedAt: string;
            /**
             * Deadlineat
             * Format: date-time
             */
            deadlineAt: string;
            /** Iscancelled */
            isCancelled: boolean;
            /** Valuepln */
            valuePln: number | null;
            bidSecurity: components["schemas"]["BidSecurity"];
            /**
             * Questionsdueon
             * Format: date
             */
            questionsDueOn: string;
            /** Bidsecuritydueon */
            bidSecurityDueOn: string | null;
            /** Score */
            score: number;
            /** Reason */
            reason: string;
            /**
             * Matchedon
             * Format: date
             */
            matchedOn: string;
        };
        /**
         * NoticeItem
         * @description The text of one numbered item of a notice, such as `5.4`.
         */
        NoticeItem: {
            /** Itemnumber */
            itemNumber: string;
            /** Text */
            text: string;
        };
        /**
         * OrderType
         * @enum {string}
         */
        OrderType: "works" | "supplies" | "services";
        /** PasswordChange */
        PasswordChange: {
            /** Currentpassword */
            currentPassword?: string | null;
            /** Newpassword */
            newPassword: string;
        };
        /**
         * Period
         * @description Either a length (`count` and `unit`) or dates (`ends_on`, optionally `starts_on`).
         */
        Period: {
            /** Count */
            count: number | null;
            unit: components["schemas"]["DurationUnit"] | null;
            /** Startson */
            startsOn: string | null;
            /** Endson */
            endsOn: string | null;
        };
        /**
         * Plan
         * @description `name` is the plan in effect now. `daily_match_limit` is null on Standard.
         *
         *     The `is_…_available` fields are false when the server has no address for that service.
         */
        Plan: {
            name: components["schemas"]["PlanName"];
            status: components["schemas"]["EntitlementStatus"];
            /** Currentperiodend */
            currentPeriodEnd: string | null;
            /** Dailymatchlimit */
            dailyMatchLimit: number | null;
            /** Isstandardavailable */
            isStandardAvailable: boolean;
            /** Ispushavailable */
            isPushAvailable: boolean;
        };
        /**
         * PlanName
         * @enum {string}
         */
        PlanName: "free" | "standard";
        /** PriceBucket */
        PriceBucket: {
            /** Frompln */
            fromPln: number;
            /** Topln */
            toPln: number;
            /** Awardcount */
            awardCount: number;
        };
        /**
         * ProcedureType
         * @enum {string}
         */
        ProcedureType: "basic_without_negotiation" | "basic_with_optional_negotiation" | "basic_with_negotiation" | "innovation_partnership" | "other";
        /** Profile */
        Profile: {
            /** Name */
            name: string;
            /** Description */
            description: string;
            /** Keywords */
            keywords: string[];
            /** Excludedkeywords */
            excludedKeywords: string[];
            /** Cpvcodes */
            cpvCodes: components["schemas"]["CpvEntry"][];
            /** Regions */
            regions: components["schemas"]["Voivodeship"][];
            /** Smallfirmthresholdpln */
            smallFirmThresholdPln: number;
        };
        /** ProfileCriteria */
        ProfileCriteria: {
            /**
             * Description
             * @default
             */
            description: string;
            /**
             * Keywords
             * @default []
             */
            keywords: string[];
            /**
             * Excludedkeywords
             * @default []
             */
            excludedKeywords: string[];
            /**
             * Cpvcodes
             * @default []
             */
            cpvCodes: string[];
            /**
             * Regions
             * @default []
             */
            regions: components["schemas"]["Voivodeship"][];
        };
        /** ProfileInput */
        ProfileInput: {
            /**
             * Description
             * @default
             */
            description: string;
            /**
             * Keywords
             * @default []
             */
            keywords: string[];
            /**
             * Excludedkeywords
             * @default []
             */
            excludedKeywords: string[];
            /**
             * Cpvcodes
             * @default []
             */
            cpvCodes: string[];
            /**
             * Regions
             * @default []
             */
            regions: components["schemas"]["Voivodeship"][];
            /** Name */
            name: string;
        };
        /** ProfilePreview */
        ProfilePreview: {
            /** Matchingtendercount */
            matchingTenderCount: number;
            /** Opentendercount */
            openTenderCount: number;
        };
        /**
         * PushRegistration
         * @description `token` is the native APNs or FCM device token.
         */
        PushRegistration: {
            /** Token */
            token: string;
            platform: components["schemas"]["DevicePlatform"];
        };
        /** RecentAward */
        RecentAward: {
            /** Title */
            title: string;
            /**
             * Publishedat
             * Format: date-time
             */
            publishedAt: string;
            /** Winnername */
            winnerName: string | null;
            /** Offercount */
            offerCount: number | null;
            /** Winningpricepln */
            winningPricePln: number;
        };
        /** RejectedEdit */
        RejectedEdit: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            code: components["schemas"]["ErrorCode"];
        };
        /** RemoveChecklistItem */
        RemoveChecklistItem: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "remove_checklist_item";
            /** Key */
            key: string;
        };
        /** SessionGrant */
        SessionGrant: {
            /** Token */
            token: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            account: components["schemas"]["Account"];
        };
        /** SetDismissed */
        SetDismissed: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "set_dismissed";
            /** Isdismissed */
            isDismissed: boolean;
        };
        /** SetNote */
        SetNote: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "set_note";
            /** Note */
            note: string;
        };
        /** SetReminders */
        SetReminders: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "set_reminders";
            /** Remindersenabled */
            remindersEnabled: boolean;
        };
        /** SetStage */
        SetStage: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "set_stage";
            stage: components["schemas"]["Stage"] | null;
        };
        /** SignInRequest */
        SignInRequest: {
            /** Email */
            email: string;
            /** Password */
            password: string;
        };
        /** SignUpRequest */
        SignUpRequest: {
            /** Email */
            email: string;
            /** Password */
            password: string;
            /** @default pl */
            language: components["schemas"]["Language"];
        };
        /**
         * Stage
         * @enum {string}
         */
        Stage: "considering" | "preparing" | "submitted";
        /**
         * Statistics
         * @description `summary` is null when there are too few procedures.
         */
        Statistics: {
            /** Cpvprefix */
            cpvPrefix: string | null;
            /** Cpvlabel */
            cpvLabel: string | null;
            /** Periodmonths */
            periodMonths: number;
            /** Procedurecount */
            procedureCount: number;
            summary: components["schemas"]["AwardSummary"] | null;
        };
        /** Suggestion */
        Suggestion: {
            /** Keywords */
            keywords: string[];
            /** Cpvcodes */
            cpvCodes: components["schemas"]["CpvEntry"][];
        };
        /** SuggestionRequest */
        SuggestionRequest: {
            /** Sentence */
            sentence: string;
        };
        /**
         * TenderDetail
         * @description `changes` is newest first. `explanation` is the account's cached one, if still valid.
         */
        TenderDetail: {
            /** Tenderid */
            tenderId: string;
            /** Revision */
            revision: number;
            /** Title */
            title: string;
            /** Authorityname */
            authorityName: string;
            /**
             * Publishedat
             * Format: date-time
             */
            publishedAt: string;
            /**
             * Deadlineat
             * Format: date-time
             */
            deadlineAt: string;
            /** Iscancelled */
            isCancelled: boolean;
            /** Valuepln */
            valuePln: number | null;
            bidSecurity: components["schemas"]["BidSecurity"];
            /**
             * Questionsdueon
             * Format: date
             */
            questionsDueOn: string;
            /** Bidsecuritydueon */
            bidSecurityDueOn: string | null;
            /** Score */
            score: number;
            /** Reason */
            reason: string;
            /**
             * Matchedon
             * Format: date
             */
            matchedOn: string;
            /** Noticenumber */
            noticeNumber: string;
            /** Authoritycity */
            authorityCity: string | null;
            voivodeship: components["schemas"]["Voivodeship"] | null;
            orderType: components["schemas"]["OrderType"] | null;
            procedureType: components["schemas"]["ProcedureType"];
            /**
             * Originaldeadlineat
             * Format: date-time
             */
            originalDeadlineAt: string;
            /** Currency */
            currency: string;
            /** Scope */
            scope: string;
            /** Cpvcodes */
            cpvCodes: components["schemas"]["CpvEntry"][];
            /** Criteria */
            criteria: components["schemas"]["Criterion"][];
            /** Lots */
            lots: components["schemas"]["LotDetail"][];
            duration: components["schemas"]["Period"] | null;
            offerValidity: components["schemas"]["Period"] | null;
            /** Performancebondrequired */
            performanceBondRequired: boolean;
            /** Participationconditions */
            participationConditions: string | null;
            /** Noticeurl */
            noticeUrl: string;
            /** Procedureurl */
            procedureUrl: string | null;
            /** Changes */
            changes: components["schemas"]["ChangeSummary"][];
            explanation: components["schemas"]["TenderExplanation"] | null;
        };
        /** TenderExplanation */
        TenderExplanation: {
            /** Scope */
            scope: string;
            /** Prepare */
            prepare: components["schemas"]["ExplanationPoint"][];
            /** Risks */
            risks: components["schemas"]["ExplanationPoint"][];
        };
        /** ThresholdChange */
        ThresholdChange: {
            /** Smallfirmthresholdpln */
            smallFirmThresholdPln: number;
        };
        /**
         * Voivodeship
         * @description Values are `PL` and the TERYT code.
         * @enum {string}
         */
        Voivodeship: "PL02" | "PL04" | "PL06" | "PL08" | "PL10" | "PL12" | "PL14" | "PL16" | "PL18" | "PL20" | "PL22" | "PL24" | "PL26" | "PL28" | "PL30" | "PL32";
        /** WorkspaceEdit */
        WorkspaceEdit: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Tenderid */
            tenderId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            /** Operation */
            operation: components["schemas"]["SetStage"] | components["schemas"]["SetNote"] | components["schemas"]["SetReminders"] | components["schemas"]["SetDismissed"] | components["schemas"]["MarkOpened"] | components["schemas"]["MarkChangesRead"] | components["schemas"]["AddChecklistItem"] | components["schemas"]["CheckChecklistItem"] | components["schemas"]["RemoveChecklistItem"];
        };
        /** WorkspaceEntry */
        WorkspaceEntry: {
            /** Tenderid */
            tenderId: string;
            stage: components["schemas"]["Stage"] | null;
            /** Note */
            note: string;
            /** Remindersenabled */
            remindersEnabled: boolean;
            /** Isdismissed */
            isDismissed: boolean;
            /** Isopened */
            isOpened: boolean;
            /** Lastreadchangeid */
            lastReadChangeId: number;
            /** Checklist */
            checklist: components["schemas"]["ChecklistItem"][];
        };
        /** EventAuthentication */
        EventAuthentication: {
            /** Token */
            token: string;
        };
        /**
         * EventType
         * @enum {string}
         */
        EventType: "ready" | "matches_changed" | "tenders_changed" | "plan_changed" | "profile_changed" | "workspace_changed";
        /** LiveEvent */
        LiveEvent: {
            type: components["schemas"]["EventType"];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type Account = components['schemas']['Account'];
export type AddChecklistItem = components['schemas']['AddChecklistItem'];
export type AwardSummary = components['schemas']['AwardSummary'];
export type BidSecurity = components['schemas']['BidSecurity'];
export type ChangeKind = components['schemas']['ChangeKind'];
export type ChangeSummary = components['schemas']['ChangeSummary'];
export type CheckChecklistItem = components['schemas']['CheckChecklistItem'];
export type ChecklistItem = components['schemas']['ChecklistItem'];
export type CpvEntry = components['schemas']['CpvEntry'];
export type CpvProblem = components['schemas']['CpvProblem'];
export type CpvSearchRequest = components['schemas']['CpvSearchRequest'];
export type CpvSearchResult = components['schemas']['CpvSearchResult'];
export type Criterion = components['schemas']['Criterion'];
export type DevicePlatform = components['schemas']['DevicePlatform'];
export type DurationUnit = components['schemas']['DurationUnit'];
export type EditBatch = components['schemas']['EditBatch'];
export type EditBatchResult = components['schemas']['EditBatchResult'];
export type EntitlementStatus = components['schemas']['EntitlementStatus'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type ErrorResponse = components['schemas']['ErrorResponse'];
export type ExplanationPoint = components['schemas']['ExplanationPoint'];
export type Health = components['schemas']['Health'];
export type Language = components['schemas']['Language'];
export type LanguageChange = components['schemas']['LanguageChange'];
export type LotDetail = components['schemas']['LotDetail'];
export type LotOutcome = components['schemas']['LotOutcome'];
export type LotResultSummary = components['schemas']['LotResultSummary'];
export type MagicLinkGrant = components['schemas']['MagicLinkGrant'];
export type MagicLinkRequest = components['schemas']['MagicLinkRequest'];
export type MagicLinkToken = components['schemas']['MagicLinkToken'];
export type MarkChangesRead = components['schemas']['MarkChangesRead'];
export type MarkOpened = components['schemas']['MarkOpened'];
export type MatchPage = components['schemas']['MatchPage'];
export type MatchStatus = components['schemas']['MatchStatus'];
export type MatchSummary = components['schemas']['MatchSummary'];
export type NoticeItem = components['schemas']['NoticeItem'];
export type OrderType = components['schemas']['OrderType'];
export type PasswordChange = components['schemas']['PasswordChange'];
export type Period = components['schemas']['Period'];
export type Plan = components['schemas']['Plan'];
export type PlanName = components['schemas']['PlanName'];
export type PriceBucket = components['schemas']['PriceBucket'];
export type ProcedureType = components['schemas']['ProcedureType'];
export type Profile = components['schemas']['Profile'];
export type ProfileCriteria = components['schemas']['ProfileCriteria'];
export type ProfileInput = components['schemas']['ProfileInput'];
export type ProfilePreview = components['schemas']['ProfilePreview'];
export type PushRegistration = components['schemas']['PushRegistration'];
export type RecentAward = components['schemas']['RecentAward'];
export type RejectedEdit = components['schemas']['RejectedEdit'];
export type RemoveChecklistItem = components['schemas']['RemoveChecklistItem'];
export type SessionGrant = components['schemas']['SessionGrant'];
export type SetDismissed = components['schemas']['SetDismissed'];
export type SetNote = components['schemas']['SetNote'];
export type SetReminders = components['schemas']['SetReminders'];
export type SetStage = components['schemas']['SetStage'];
export type SignInRequest = components['schemas']['SignInRequest'];
export type SignUpRequest = components['schemas']['SignUpRequest'];
export type Stage = components['schemas']['Stage'];
export type Statistics = components['schemas']['Statistics'];
export type Suggestion = components['schemas']['Suggestion'];
export type SuggestionRequest = components['schemas']['SuggestionRequest'];
export type TenderDetail = components['schemas']['TenderDetail'];
export type TenderExplanation = components['schemas']['TenderExplanation'];
export type ThresholdChange = components['schemas']['ThresholdChange'];
export type Voivodeship = components['schemas']['Voivodeship'];
export type WorkspaceEdit = components['schemas']['WorkspaceEdit'];
export type WorkspaceEntry = components['schemas']['WorkspaceEntry'];
export type EventAuthentication = components['schemas']['EventAuthentication'];
export type EventType = components['schemas']['EventType'];
export type LiveEvent = components['schemas']['LiveEvent'];
export type $defs = Record<string, never>;
export interface operations {
    list_workspace_entries: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WorkspaceEntry"][];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    apply_edits: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EditBatch"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EditBatchResult"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_current_matches: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MatchPage"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_archived_matches: {
        parameters: {
            query: {
                cursor: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MatchPage"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_tender: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                tender_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TenderDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_changes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangeSummary"][];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_match_status: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MatchStatus"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_match_check: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MatchStatus"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refresh_plan: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Plan"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"] | null;
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_threshold: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ThresholdChange"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    suggest_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SuggestionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Suggestion"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    preview_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileCriteria"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProfilePreview"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_up: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionGrant"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionGrant"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_magic_link: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MagicLinkRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    consume_magic_link: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MagicLinkToken"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MagicLinkGrant"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_language: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LanguageChange"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChange"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionGrant"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    explain_tender: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                tender_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TenderExplanation"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_statistics: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                tender_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Statistics"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    search_cpv_codes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CpvSearchRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CpvSearchResult"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    register_push_device: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRegistration"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unregister_push_device: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
