name: Windhoek
depth: short
country: NA
region: africa
timeZone: Africa/Windhoek
at: [-22.5680, 17.0850]
categories: [city]
tagline: Stock up before the desert
expect: "Namibia's small, dry capital is where people collect a vehicle and buy supplies. German colonial buildings and liberation monuments face each other on one hill, and most residents live out in Katutura. The centre closes from Saturday lunchtime. Bag snatching is common, so carry little and take cabs at night."
highlights: [Grilled kapana in Katutura, The sandstone Christuskirche, Game steak at Joe's]
bestMonths: [4, 5, 6, 7, 8, 9]
nights: [1, 2]
climate:
  highC: [31, 29, 28, 26, 24, 21, 21, 24, 28, 30, 31, 32]
  lowC: [18, 17, 16, 13, 10, 7, 7, 9, 13, 15, 16, 17]
  rainDays: [8, 9, 8, 4, 1, 0, 0, 0, 1, 2, 3, 5]
closingDays: Jan 1,Dec 25,Dec 26 off
transport: { mode: taxi, kmh: 32, accessMinutes: 9, advice: "Have your guesthouse call a cab instead of hailing a shared one. Never leave luggage in a parked car." }
areas:
  - { name: Centre, at: [-22.5660, 17.0860], stay: true, about: "Independence Avenue and the hill behind it." }
  - { name: Katutura, at: [-22.5250, 17.0450], about: "The township created by forced removals." }
  - { name: Khomas hills, at: [-22.5350, 16.9700], about: "Thorn bush west of town." }
hubs:
  - { name: Hosea Kutako Airport, is: airport, code: WDH, at: [-22.4865, 17.4635], by: taxi, minutes: 45, how: "Book a shuttle, and watch for baboons if driving." }
dishes:
  - { name: kapana, for: snack, about: "Strips of grilled beef dipped in chilli salt." }
  - { name: oryx steak, for: meal, about: "Lean, mild antelope, best served rare." }
  - { name: vetkoek, for: snack, diets: [vegetarian], about: "A fist-sized ball of fried dough." }
sights:
  - { name: Christuskirche, aka: [Christ Church], is: church, area: Centre, at: [-22.5678, 17.0872], fame: 5, minutes: 20, tags: [architecture, history], setting: outdoor, price: 0, hours: "08:00-18:00",
      why: "A gingerbread church on a roundabout", about: "The Lutheran landmark of 1910 is often locked." }
  - { name: Independence Memorial Museum, is: museum, area: Centre, at: [-22.5688, 17.0880], fame: 5, minutes: 70, tags: [history, views], setting: indoor, price: 0, hours: "09:00-17:00; Sa,Su 10:00-17:00",
      why: "The liberation war, by North Koreans", about: "A memorial to the Herero and Nama genocide stands next door." }
  - { name: Single Quarters market, aka: [Oshetu Market], is: market, area: Katutura, at: [-22.5265, 17.0590], fame: 4, minutes: 55, tags: [food, local-life], setting: mixed, price: 0, hours: "10:00-17:00",
      why: "Eat straight off the grill", about: "It is easiest with a township guide." }
  - { name: Namibia Craft Centre, is: shop, area: Centre, at: [-22.5718, 17.0835], fame: 4, minutes: 55, tags: [shopping, art], setting: indoor, price: 0, hours: "Mo-Fr 09:00-17:00; Sa 09:00-13:30",
      why: "Ostrich-shell beads at fair prices", about: "Rural cooperatives have stalls in the old brewery." }
  - { name: Parliament Gardens, aka: [Tintenpalast], is: garden, area: Centre, at: [-22.5665, 17.0885], fame: 3, minutes: 30, tags: [nature], setting: outdoor, price: 0, hours: "08:00-17:30",
      why: "Lawns below the Ink Palace", about: "Orange-headed lizards bask on the terraces." }
  - { name: National Art Gallery of Namibia, is: gallery, area: Centre, at: [-22.5620, 17.0860], fame: 3, minutes: 45, tags: [art], setting: indoor, price: 0, hours: "Tu-Fr 09:00-17:00; Sa 09:00-13:00",
      why: "John Muafangejo's linocuts", about: "Student and touring shows fill the rest." }
  - { name: National Botanic Garden, is: garden, area: Centre, at: [-22.5710, 17.0940], fame: 2, minutes: 55, tags: [nature], setting: outdoor, price: 0, hours: "Mo-Fr 08:00-16:30", best: morning,
      why: "Quiver trees and rock hyraxes", about: "The hillside is left mostly wild." }
  - { name: Windhoek railway station, is: landmark, area: Centre, at: [-22.5598, 17.0808], fame: 2, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "A tiny German engine out front", about: "The gabled building dates from 1912." }
  - { name: Penduka, is: shop, area: Katutura, at: [-22.5265, 17.0150], fame: 3, minutes: 60, tags: [art, local-life], setting: mixed, price: 0, hours: "Mo-Fr 09:00-16:00",
      why: "Village stories in embroidery", about: "Women run the workshops beside Goreangab Dam." }
  - { name: Daan Viljoen Game Reserve, is: nature, area: Khomas hills, at: [-22.5350, 16.9700], fame: 3, minutes: 170, tags: [animals, nature], setting: outdoor, price: 1, hours: "07:00-17:00", kids: great, effort: moderate,
      why: "Meet giraffes and kudu on foot", about: "The shorter marked trail is three kilometres." }
  - { name: Heinitzburg terrace, aka: [Heinitzburg], is: viewpoint, area: Centre, at: [-22.5755, 17.0935], fame: 3, minutes: 55, tags: [views], setting: outdoor, price: 1, hours: "15:00-21:00", best: sunset,
      why: "A sundowner at a toy castle", about: "A count built it for his fiancée in 1914." }
eateries:
  - { name: Joe's Beerhouse, area: Centre, at: [-22.5510, 17.0903], cuisine: [namibian, german], price: 2, serves: [dinner], hours: "17:00-22:30", book: advised, kids: great,
      why: "Kudu and zebra among heaps of junk" }
  - { name: Craft Café, area: Centre, at: [-22.5719, 17.0836], cuisine: [cafe], price: 1, serves: [breakfast, lunch], diets: [vegetarian], hours: "Mo-Fr 09:00-16:00; Sa 09:00-13:30",
      why: "Quiche and apple crumble on a balcony" }
  - { name: The Stellenbosch, area: Centre, at: [-22.5730, 17.1070], cuisine: [steakhouse], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-21:30",
      why: "Steak in a Klein Windhoek courtyard" }
