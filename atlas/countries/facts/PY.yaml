language: spanish
english: Little English is spoken. Most people use both Spanish and Guaraní.
weekend: [6, 7]
money:
  cards: Cards work in Asunción's malls and restaurants.
  cash: Carry guaraníes elsewhere.
tipping:
  restaurants: Leave about 10% in restaurants.
  taxis: Round a taxi fare up.
  hotels: Give a porter about 10,000 guaraníes.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: The yellow fever vaccine is advised, and proof may be asked for. Dengue occurs, so use insect repellent by day.
  care: Private hospitals in Asunción are adequate, and rural care is basic.
  pharmacies: City pharmacies often open all night.
customs:
  greeting: Friends kiss on both cheeks.
  dining: Tereré, iced mate, is passed around. Say gracias only when you want no more.
  dress: Light, neat clothes suit the heat.
  shopHours: Shops open early, and many close for a siesta and on Sundays.
  alcohol: Beer is shared from large bottles, and the limit for drivers is close to zero.
  manners:
    - Get an entry stamp at land borders, or be fined on leaving.
safety:
  overview: Most visits are calm, but smuggling gangs work the north-eastern border.
  night: Avoid Asunción's riverside slums and central Ciudad del Este after dark.
  tips:
    - Watch for thieves on motorbikes.
    - Streets flood quickly in storms.
advisory:
  score: 2
  reason: The main concern is crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/paraguay", asOf: 2026-08 }
transport:
  taxis: Bolt and Uber work in Asunción.
  driving: Traffic keeps to the right. Dirt roads are impassable after rain.
