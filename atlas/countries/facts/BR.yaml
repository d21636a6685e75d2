language: portuguese
english: Few people speak English outside hotels.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere, even on the beach. The local Pix system needs a Brazilian account.
  cash: Carry only a little cash, and use machines inside banks.
tipping:
  restaurants: Restaurants add 10 to 13%, and nothing more is needed.
  taxis: Round a taxi fare up.
  hotels: Give a porter 5 to 10 reais a bag.
emergency: { police: "190", ambulance: "192", fire: "193" }
health:
  isTapWaterSafe: false
  water: Drink filtered or bottled water.
  vaccines: The yellow fever vaccine is advised for most of the country. Dengue occurs, so use insect repellent by day. Malaria occurs in the Amazon.
  care: Public emergency care is free but crowded, and private hospitals are very good.
  pharmacies: A pharmacy is a farmácia or drogaria, and many open all night.
customs:
  greeting: Friends kiss once or twice on the cheek, and men shake hands.
  dining: Lunch buffets charge by weight. Keep the tab card that a bar gives you.
  dress: Dress is casual, and topless sunbathing is not accepted.
  shopHours: Malls open until 10 pm, and street shops shut on Sundays.
  alcohol: The drinking age is 18. The limit for drivers is zero.
  smoking: Vapes may not be sold or imported.
  manners:
    - The OK hand sign is rude, so give a thumbs up.
    - Do not assume that people speak Spanish.
safety:
  overview: Robbery and phone snatching are common in the big cities.
  night: Take a ride after dark, and stay off beaches and empty downtown streets.
  tips:
    - Keep your phone out of sight, and never resist a robber.
    - Do not let a map app route you through a favela.
    - Check the amount on a card machine before you tap.
advisory:
  score: 2
  reason: The main concern is violent crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/brazil", asOf: 2026-08 }
transport:
  taxis: Uber and 99 are cheap and safer than hailing.
  driving: Traffic keeps to the right. Keep doors locked, and avoid night driving.
  trains: There are almost no intercity trains, so fly or take a coach.
