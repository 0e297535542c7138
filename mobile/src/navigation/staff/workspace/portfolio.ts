export { clientPortfolioScreens as portfolioScreens } from '../../portfolioScreens';
