-- Triggers, because expenses and documents are also deleted by cascade. They run once for each
-- statement, so deleting a car with many expenses rewrites each total once.

CREATE FUNCTION keep_expense_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'DELETE' THEN
    INSERT INTO "ExpenseTotal" AS t ("vehicleId", month, currency, "amountMinor")
    SELECT "vehicleId", left(date, 7), currency, sum("amountMinor") FROM added GROUP BY 1, 2, 3
    ON CONFLICT ("vehicleId", month, currency)
    DO UPDATE SET "amountMinor" = t."amountMinor" + excluded."amountMinor";
  END IF;
  IF TG_OP <> 'INSERT' THEN
    UPDATE "ExpenseTotal" t SET "amountMinor" = t."amountMinor" - r.amount
    FROM (
      SELECT "vehicleId", left(date, 7) AS month, currency, sum("amountMinor") AS amount
      FROM removed GROUP BY 1, 2, 3
    ) r
    WHERE (t."vehicleId", t.month, t.currency) = (r."vehicleId", r.month, r.currency);
    DELETE FROM "ExpenseTotal"
    WHERE "amountMinor" = 0 AND "vehicleId" IN (SELECT "vehicleId" FROM removed);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER expenses_added AFTER INSERT ON "Expense"
  REFERENCING NEW TABLE AS added EXECUTE FUNCTION keep_expense_totals();
CREATE TRIGGER expenses_changed AFTER UPDATE ON "Expense"
  REFERENCING OLD TABLE AS removed NEW TABLE AS added EXECUTE FUNCTION keep_expense_totals();
CREATE TRIGGER expenses_removed AFTER DELETE ON "Expense"
  REFERENCING OLD TABLE AS removed EXECUTE FUNCTION keep_expense_totals();

CREATE FUNCTION loosen_files() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO "LooseFile" ("storageKey", "removeAt") SELECT "storageKey", 'epoch' FROM removed;
  RETURN NULL;
END $$;

CREATE TRIGGER documents_removed AFTER DELETE ON "Document"
  REFERENCING OLD TABLE AS removed EXECUTE FUNCTION loosen_files();
