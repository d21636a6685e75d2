name: Huế
aka: [Hue]
depth: short
country: VN
region: asia
timeZone: Asia/Ho_Chi_Minh
at: [16.4675, 107.5930]
categories: [city]
tagline: Emperors' tombs on the Perfume River
expect: >-
  Vietnam's last dynasty ruled from Huế until 1945, leaving a moated citadel, garden tombs in the pine hills and a fussy, delicate cuisine.
  Much was destroyed in 1968 and is slowly being rebuilt. The sites have little shade in summer, and floods are common in October and November.
highlights: [Red and gold halls of the Imperial City, Khải Định's tomb of broken china, Tiny rice cakes by the trayful]
bestMonths: [2, 3, 4, 5]
nights: [2, 3]
climate:
  highC: [23, 25, 28, 31, 34, 35, 35, 34, 32, 29, 27, 24]
  lowC: [18, 18, 20, 23, 24, 25, 25, 25, 24, 22, 21, 18]
  rainDays: [13, 9, 8, 7, 9, 7, 7, 9, 14, 20, 20, 19]
transport: { mode: taxi, kmh: 26, accessMinutes: 7, advice: "Use Grab in town, and keep one driver for a half-day round of the tombs. A combined ticket covers the citadel and up to three of them." }
areas:
  - { name: South Bank, at: [16.4660, 107.5920], stay: true, about: "The French-built side, with hotels and bars." }
  - { name: Citadel, at: [16.4680, 107.5770], about: "The walled town and the garden suburbs upstream." }
  - { name: Royal Tombs, at: [16.4080, 107.5750], about: "Pine hills along the river to the south." }
hubs:
  - { name: Phu Bai Airport, is: airport, code: HUI, at: [16.3990, 107.7020], by: taxi, minutes: 30, how: "Taxis and a shuttle van meet flights." }
  - { name: Huế station, is: station, at: [16.4565, 107.5780], by: taxi, minutes: 10, how: "It is two kilometres along Lê Lợi Street from the hotels." }
dishes:
  - { name: bún bò Huế, for: meal, about: "Beef noodle soup with lemongrass, chilli and shrimp paste." }
  - { name: bánh bèo, for: snack, about: "Saucers of steamed rice cake with dried shrimp and crackling." }
  - { name: salt coffee, for: drink, diets: [vegetarian], about: "Drip coffee under salted cream, invented here." }
sights:
  - { name: Imperial City, aka: [Đại Nội, Hue Citadel], is: palace, area: Citadel, at: [16.4678, 107.5792], fame: 5, minutes: 180, tags: [history, architecture], setting: mixed, price: 1, hours: "07:30-17:00", best: morning, effort: moderate,
      why: "Vietnam's own forbidden city", about: "Gates, temples and a restored throne hall stand among fields where palaces burned." }
  - { name: Tomb of Khải Định, is: landmark, area: Royal Tombs, at: [16.3990, 107.5903], fame: 5, minutes: 55, tags: [architecture, art], setting: mixed, price: 1, hours: "07:30-17:00", effort: moderate,
      why: "Black concrete outside, mosaic within", about: "He raised taxes by nearly a third to pay for it." }
  - { name: Thiên Mụ Pagoda, aka: [Thiên Mụ Temple], is: temple, area: Citadel, at: [16.4532, 107.5448], fame: 4, minutes: 45, tags: [religion, views], setting: outdoor, price: 0, hours: "07:00-18:00", best: sunset,
      why: "Seven tiers above a river bend", about: "It keeps the Austin that drove a monk to his self-immolation in 1963." }
  - { name: Tomb of Minh Mạng, is: garden, area: Royal Tombs, at: [16.3875, 107.5700], fame: 4, minutes: 70, tags: [history, nature], setting: outdoor, price: 1, hours: "07:30-17:00",
      why: "Courts and lakes on one straight line", about: "The most stately of the tombs ends at a locked pine mound." }
  - { name: Tomb of Tự Đức, is: garden, area: Royal Tombs, at: [16.4330, 107.5655], fame: 4, minutes: 75, tags: [history, nature], setting: outdoor, price: 1, hours: "07:30-17:00",
      why: "A poet-emperor's fishing pavilion", about: "He used it as a retreat for sixteen years before his death." }
  - { name: Đông Ba Market, is: market, area: Citadel, at: [16.4725, 107.5887], fame: 3, minutes: 45, tags: [food, shopping], setting: indoor, price: 0, hours: "07:00-18:00", best: morning,
      why: "Conical hats and jars of shrimp paste", about: "The main market has stood by the river since 1899." }
  - { name: Perfume River dragon boat, is: boat, area: South Bank, at: [16.4695, 107.5920], fame: 3, minutes: 60, tags: [views], setting: mixed, price: 1, hours: "08:00-18:00", kids: great,
      why: "An hour afloat on a family's boat", about: "Agree the price and route at Tòa Khâm pier." }
  - { name: An Định Palace, is: palace, area: South Bank, at: [16.4567, 107.5983], fame: 3, minutes: 40, tags: [architecture, history], setting: indoor, price: 1, hours: "08:00-17:00",
      why: "The last emperor's home after abdicating", about: "A yellow villa with French-style murals." }
  - { name: Museum of Royal Antiquities, is: museum, area: Citadel, at: [16.4713, 107.5820], fame: 3, minutes: 40, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Su 08:00-17:00",
      why: "Court robes in an ironwood hall", about: "Poems are inlaid in the beams of the 1845 building." }
  - { name: Từ Hiếu Pagoda, is: temple, area: Royal Tombs, at: [16.4388, 107.5720], fame: 3, minutes: 45, tags: [religion, nature], setting: outdoor, price: 0, hours: "07:30-11:30,13:30-17:00",
      why: "Thích Nhất Hạnh's first and last temple", about: "Palace eunuchs endowed it and lie buried among its pines." }
  - { name: Thủy Xuân incense village, is: shop, area: Royal Tombs, at: [16.4355, 107.5670], fame: 3, minutes: 25, tags: [shopping, local-life], setting: mixed, price: 0, hours: "08:00-17:30", kids: great,
      why: "Joss sticks fanned out like flowers", about: "Roadside makers will let you roll one." }
  - { name: Phạm Ngũ Lão night streets, is: nightlife, area: South Bank, at: [16.4700, 107.5950], fame: 2, minutes: 60, tags: [nightlife], setting: outdoor, price: 0, hours: "18:00-24:00", best: evening,
      why: "Huda beer at pavement tables", about: "Three bar streets that close to traffic at weekends." }
eateries:
  - { name: Quán Hạnh, area: South Bank, at: [16.4662, 107.5950], cuisine: [vietnamese], price: 1, serves: [lunch, dinner], hours: "10:00-21:00", why: "Five local specialities on one set menu" }
  - { name: Lạc Thiện, area: Citadel, at: [16.4688, 107.5850], cuisine: [vietnamese], price: 1, serves: [lunch, dinner], hours: "10:00-20:30", why: "Crisp pancakes from a deaf family" }
  - { name: Liên Hoa, area: South Bank, at: [16.4640, 107.5975], cuisine: [vegetarian], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "07:00-20:30", why: "Temple cooking for a few coins" }
  - { name: Les Jardins de la Carambole, area: Citadel, at: [16.4655, 107.5745], cuisine: [french, vietnamese], price: 3, serves: [lunch, dinner], hours: "11:00-22:00", why: "A shuttered villa by the palace wall" }
