ALTER TABLE "schemes" ADD COLUMN "default_tax_class" text;
--> statement-breakpoint
ALTER TABLE "schemes" ADD COLUMN "tax_class" text;
--> statement-breakpoint
-- The default that an upload would have given each scheme that is already stored.
UPDATE schemes SET default_tax_class = CASE
  WHEN asset_class IN ('International', 'Gold and silver')
    OR (asset_class = 'Equity' AND name ~* '\y(us|asian?|japan|china|taiwan|europe|nasdaq|s&p 500)\y')
  THEN CASE
    WHEN category = 'ETF' OR (category = 'Overseas' AND name ~* '\yetf\y(?!.*\y(fof|fund)\y)') THEN NULL ELSE 'other' END
  WHEN category = 'Fund of Funds' THEN NULL
  WHEN asset_class = 'Equity' THEN CASE WHEN name !~* '\y(global|international|world|gold|silver)\y' THEN 'equity' END
  WHEN category = 'ETF' OR (category = 'Index' AND name ~* '(large|mid|small) ?cap|equity') THEN NULL
  WHEN asset_class = 'Debt' OR category = 'Conservative Hybrid' THEN 'debt'
  WHEN category IN ('Aggressive Hybrid', 'Arbitrage', 'Equity Savings') THEN 'equity'
END;
--> statement-breakpoint
CREATE TRIGGER audit_changed AFTER UPDATE OF tax_class ON schemes FOR EACH ROW EXECUTE FUNCTION audit_row();
