english: Basic English is spoken in tourist towns.
weekend: [6, 7]
money:
  cards: Cards work in better hotels, usually with a 3% fee.
  cash: Carry kip for most things, and spend it before you leave.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "191", ambulance: "195", fire: "190" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day. Malaria occurs mainly in the rural south.
  care: Care is very basic, and serious cases go to Thailand. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies have little and fakes occur. Bring all the medicine that you will need.
customs:
  greeting: Say sabaidee with your palms together.
  dining: Roll sticky rice into a ball with your fingers.
  dress: Cover shoulders and knees in temples and villages.
  shopHours: Markets open at dawn, and most places close by 11 pm.
  alcohol: Methanol in spirits has killed visitors, so refuse free shots and cheap cocktails.
  smoking: Vapes are banned.
  manners:
    - Watch the morning alms quietly, from a distance and without flash.
    - Women must not touch monks.
safety:
  overview: Violent crime is uncommon, but roads and river sports are poorly regulated.
  night: Towns go quiet early, and bags are snatched on dark streets.
  tips:
    - Keep to paths, because unexploded bombs remain.
    - Never leave your passport as a deposit.
advisory:
  score: 2
  reason: The main concerns are crime and unexploded bombs.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/laos", asOf: 2026-08 }
transport:
  taxis: Use the Loca app, or agree a tuk-tuk fare first.
  driving: Traffic keeps to the right. Mountain roads wash out in the rains.
  trains: Fast trains link Vientiane, Vang Vieng and Luang Prabang. Knives and aerosols are confiscated.
