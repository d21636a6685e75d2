language: albanian
english: Many young people speak English or German.
weekend: [6, 7]
money:
  cards: Cards work in city hotels and shops.
  cash: Kosovo uses the euro, and small notes are best.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "192", ambulance: "194", fire: "193", note: 112 also works. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: No vaccinations are required. The hepatitis A vaccine is usually advised.
  care: Private clinics in Pristina are the best choice. Expect to pay first and claim on your insurance.
  pharmacies: A pharmacy is a barnatore.
customs:
  greeting: Shake hands and say mirëdita.
  dining: Long coffees are the centre of social life.
  dress: Dress is casual, but modest in mosques and monasteries.
  shopHours: City shops open until late.
  alcohol: Alcohol is widely sold.
  manners:
    - Bring your passport to visit Serbian monasteries.
safety:
  overview: Most of Kosovo is calm, but clashes occur in the north.
  night: Pristina and Prizren are lively and safe in the evening.
  tips:
    - Keep to paths near the borders, where mines may remain.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/kosovo", asOf: 2026-08 }
transport:
  taxis: Marked taxis are metered and cheap.
  driving: Traffic keeps to the right. You may have to buy insurance at the border.
