english: English is spoken everywhere, though French comes first in Quebec.
weekend: [6, 7]
money:
  cards: Contactless cards work everywhere.
  cash: You need little cash, and totals are rounded to five cents.
  taxes: Sales tax of 5 to 15% is added at the till.
tipping:
  restaurants: Leave 15 to 20% of the bill before tax.
  taxis: Add 10 to 15% to a taxi fare.
  hotels: Give a porter C$2 to C$5 a bag, and leave as much each night for housekeeping.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: Care is good but very costly for visitors, and waits are long.
  pharmacies: Shoppers Drug Mart and Jean Coutu open late.
customs:
  greeting: Say hello, or bonjour in Quebec.
  dining: Wait to be seated. Separate bills are normal.
  dress: Dress is casual. Winter needs a serious coat and boots.
  shopHours: Shops open daily, with shorter Sunday hours.
  alcohol: The age is 19, or 18 in Alberta, Manitoba and Quebec.
  smoking: Cannabis is legal, but taking it across the border is a crime.
  manners:
    - A past drink-driving conviction can bar you from entry.
    - Take off your shoes in homes.
safety:
  overview: Canada is safe, though cars are broken into in big cities.
  night: Downtowns are mostly safe late, with a few blocks of open drug use.
  tips:
    - Keep well away from bears and elk, and lock up food.
    - Check wildfire and smoke reports in summer.
advisory:
  score: 1
  source: { name: US Department of State, url: "https://travel.state.gov", asOf: 2026-09 }
transport:
  taxis: Uber works in most cities, and taxis are metered.
  driving: Traffic keeps to the right. You may turn right on red, except on the island of Montreal.
  trains: VIA Rail is useful between Toronto, Ottawa, Montreal and Quebec City.
