language: spanish
english: Some English is spoken in Montevideo and Punta del Este.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: Keep some pesos for buses and markets.
  taxes: Paying with a foreign card often takes VAT off hotel and restaurant bills.
tipping:
  restaurants: Leave about 10% in restaurants.
  taxis: Round a taxi fare up.
  hotels: Give a porter about 50 pesos a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. The hepatitis A vaccine is usually advised.
  care: Private hospitals in Montevideo are good.
  pharmacies: A pharmacy is a farmacia, and many open late.
customs:
  greeting: One kiss on the cheek is usual.
  dining: Dinner starts at about 9 pm, and grills are meant for sharing.
  dress: Dress is casual.
  shopHours: Small shops shut on Sundays, and beach towns close down in winter.
  alcohol: The drinking age is 18. The limit for drivers is zero.
  smoking: Cannabis is sold only to registered residents.
  manners:
    - Do not treat Uruguay as part of Argentina.
safety:
  overview: Uruguay is among the safer countries in the region, though robbery occurs in Montevideo.
  night: Avoid Montevideo's Ciudad Vieja and port when the streets empty.
  tips:
    - Leave nothing in a parked car.
    - Atlantic beaches have rip currents.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/uruguay", asOf: 2026-08 }
transport:
  taxis: Taxis are metered, and Uber and Cabify work in Montevideo.
  driving: Traffic keeps to the right. Keep headlights on by day.
  trains: Coaches link the towns, and ferries cross to Buenos Aires.
