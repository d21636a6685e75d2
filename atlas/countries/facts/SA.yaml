language: arabic
english: English is common in cities and hotels.
weekend: [5, 6]
money:
  cards: Cards and phones pay for nearly everything.
  cash: Keep some riyals for souks and tips.
  taxes: Prices include 15% VAT.
tipping:
  restaurants: Leave about 10% in restaurants.
  taxis: Round a taxi fare up.
  hotels: Give a porter 5 to 10 riyals.
emergency: { police: "999", ambulance: "997", fire: "998", note: "911 works in Riyadh, Mecca, Medina and the Eastern Province." }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Pilgrims need a meningococcal ACWY certificate. You need a yellow fever certificate if you come from a country where it occurs.
  care: City hospitals are very good, and the tourist visa includes emergency cover.
  pharmacies: Nahdi and Al-Dawaa pharmacies are everywhere.
  medicines: Controlled medicines need a permit before you fly. Drug smuggling can carry the death penalty.
customs:
  greeting: Say as-salaam alaykum, and let someone of the other sex offer a hand first.
  dining: Eat and pass food with your right hand. Some restaurants have a family section.
  dress: Wear loose clothes over shoulders and knees. Women need a headscarf only in mosques.
  shopHours: Shops open late into the night, and some pause for prayers.
  alcohol: Alcohol is illegal for visitors, and you may not bring any in.
  manners:
    - Only Muslims may enter Mecca or the Prophet's Mosque in Medina.
    - Criticising Islam or the royal family is a serious crime, even in old posts.
    - Same-sex relations are illegal, and the penalties are severe.
    - Do not eat, drink or smoke in public by day during Ramadan.
safety:
  overview: Street crime is low, but laws are severe and the Yemeni border area is dangerous.
  night: Cities are busy and safe late.
  tips:
    - Heat kills in summer, so carry water and rest at midday.
    - Do not photograph soldiers, police, airports or government buildings.
advisory:
  score: 3
  reason: The main concerns are the risk of missile attacks and terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/saudi-arabia", asOf: 2026-08 }
transport:
  taxis: Uber and Careem work in the cities.
  driving: Traffic keeps to the right. Driving is fast, and women may drive.
  trains: The Haramain fast train links Mecca, Jeddah and Medina.
