name: Bandar Seri Begawan
aka: [Brunei, BSB]
depth: short
country: BN
region: asia
timeZone: Asia/Brunei
at: [4.8895, 114.9420]
categories: [city, hidden-gems]
tagline: Gold domes and a town on stilts
expect: >-
  Brunei's capital is small, spotless and very quiet, with rainforest a few minutes upriver.
  No alcohol is sold, everything shuts from noon to two on Fridays, and eating in public by day is banned in Ramadan. Strict sharia laws apply to visitors too, and criminalise same-sex relations.
highlights: [A water taxi through Kampong Ayer, Proboscis monkeys at dusk, The mosque reflected in its lagoon]
bestMonths: [2, 3, 4, 7]
nights: [1, 2]
climate:
  highC: [31, 31, 32, 33, 33, 33, 32, 33, 32, 32, 32, 31]
  lowC: [23, 23, 24, 24, 24, 24, 23, 23, 23, 23, 23, 23]
  rainDays: [15, 11, 11, 15, 17, 15, 15, 15, 17, 20, 22, 20]
transport: { mode: taxi, kmh: 32, accessMinutes: 12, advice: "Use the Dart app for cars, since taxis are rare and buses stop by early evening. Wave from any jetty for a water taxi.", links: [[Centre, Water Village, ferry, 15], [Gadong, Water Village, ferry, 35], [Kota Batu, Water Village, ferry, 25]] }
areas:
  - { name: Centre, at: [4.8895, 114.9400], stay: true, about: "A few blocks between the mosque and the river." }
  - { name: Water Village, at: [4.8835, 114.9440], about: "Boardwalk neighbourhoods on the far side of the river." }
  - { name: Gadong, at: [4.9020, 114.9190], stay: true, about: "The district of malls and restaurants." }
  - { name: Kota Batu, at: [4.8840, 114.9680], about: "The site of the old capital, downstream." }
hubs:
  - { name: Brunei Airport, is: airport, code: BWN, at: [4.9450, 114.9340], by: taxi, minutes: 20, how: "Book a Dart car or a hotel pick-up." }
dishes:
  - { name: ambuyat, for: meal, diets: [halal], about: "Gluey sago twirled on bamboo and dipped in sour sauce." }
  - { name: nasi katok, for: meal, diets: [halal], about: "Rice, fried chicken and sambal in a paper packet." }
  - { name: kuih cincin, for: snack, about: "A flower-shaped fried biscuit of palm sugar." }
sights:
  - { name: Omar Ali Saifuddien Mosque, is: mosque, area: Centre, at: [4.8894, 114.9392], fame: 5, minutes: 45, tags: [religion, architecture], setting: mixed, price: 0, hours: "Sa-We 08:30-11:30,13:30-15:00",
      why: "White marble and a stone royal barge", about: "Non-Muslims may step inside the 1958 mosque between prayers." }
  - { name: Kampong Ayer, is: quarter, area: Water Village, at: [4.8835, 114.9440], fame: 5, minutes: 90, tags: [local-life, history], setting: outdoor, price: 0, hours: "08:00-18:00; Fr 08:00-11:30,14:30-18:00", kids: great,
      why: "Schools and fire stations on stilts", about: "Thousands still live over the river; watch for missing planks." }
  - { name: Royal Regalia Museum, is: museum, area: Centre, at: [4.8930, 114.9413], fame: 4, minutes: 70, tags: [history, art], setting: indoor, price: 1, hours: "Sa-Th 09:45-16:30",
      why: "Gifts for a man who has everything", about: "The sultan's coronation chariot fills one hall." }
  - { name: Proboscis monkey boat, is: boat, area: Centre, at: [4.8868, 114.9425], fame: 4, minutes: 110, tags: [animals, nature], setting: outdoor, price: 2, daylight: true, hours: "07:00-18:30; Fr 14:30-18:30", best: sunset, kids: great,
      why: "Big-nosed monkeys in the mangroves", about: "Agree a price with a boatman on the waterfront." }
  - { name: Jame' Asr Hassanil Bolkiah Mosque, is: mosque, area: Gadong, at: [4.8978, 114.9222], fame: 4, minutes: 45, tags: [religion, architecture], setting: mixed, price: 0, hours: "Su-We 08:30-11:30,14:00-15:00",
      why: "Twenty-nine domes for the 29th sultan", about: "The country's largest mosque has a private royal escalator." }
  - { name: Gadong Night Market, is: market, area: Gadong, at: [4.9040, 114.9180], fame: 4, minutes: 55, tags: [food, local-life], setting: mixed, price: 0, hours: "16:00-22:00", best: evening,
      why: "Smoky skewers for a dollar", about: "The nearest thing to night life in the country." }
  - { name: Kianggeh Market, aka: [Tamu Kianggeh], is: market, area: Centre, at: [4.8895, 114.9448], fame: 3, minutes: 30, tags: [food, local-life], setting: mixed, price: 0, hours: "07:00-12:00", best: morning,
      why: "Jungle ferns and dried fish", about: "Some sellers still arrive by boat up the canal." }
  - { name: Tasek Lama Park, is: hike, area: Centre, at: [4.9020, 114.9450], fame: 3, minutes: 90, tags: [nature, views], setting: outdoor, price: 0, hours: "06:00-18:00; Fr 06:00-11:30,14:30-18:00", effort: moderate,
      why: "Rainforest a walk from the centre", about: "Paths reach a small waterfall and a lookout tower." }
  - { name: Golden Jubilee Park, aka: [Taman Mahkota Jubli Emas], is: park, area: Centre, at: [4.8875, 114.9365], fame: 3, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "The mosque in a giant picture frame", about: "Families come to the riverside lawns once the heat drops." }
  - { name: Malay Technology Museum, is: museum, area: Kota Batu, at: [4.8825, 114.9690], fame: 2, minutes: 55, tags: [history], setting: indoor, price: 0, hours: "Mo-Th,Sa 09:45-16:00",
      why: "How stilt houses and fish traps are made", about: "Full-size dwellings stand in three galleries." }
  - { name: Tomb of Sultan Bolkiah, is: landmark, area: Kota Batu, at: [4.8850, 114.9650], fame: 2, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "08:00-17:00; Fr 08:00-11:30,14:30-17:00",
      why: "The ruler whose fleets reached Manila", about: "His carved grave lies under a canopy in the trees." }
eateries:
  - { name: Aminah Arif Kiulap, area: Gadong, at: [4.9020, 114.9270], cuisine: [bruneian], price: 2, serves: [lunch, dinner], diets: [halal], hours: "10:00-21:30; Fr 14:00-21:30", why: "The usual place to attempt ambuyat" }
  - { name: Chop Jing Chew, area: Gadong, at: [4.9075, 114.9210], cuisine: [hainanese, cafe], price: 1, serves: [breakfast, lunch], hours: "06:00-17:00; Fr 06:00-11:30", why: "Butter and kaya buns since 1946" }
  - { name: Soto Pabo, area: Kota Batu, at: [4.8815, 114.9560], cuisine: [bruneian], price: 1, serves: [lunch, dinner], diets: [halal], hours: "10:00-20:30; Fr 14:00-20:30", why: "Noodle soup on a jetty" }
