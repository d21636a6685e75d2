name: Islamabad
depth: short
country: PK
region: asia
timeZone: Asia/Karachi
at: [33.7230, 73.0620]
categories: [city]
tagline: A green grid below the Margalla Hills
expect: "Pakistan's capital was drawn in the 1960s as numbered squares, each with its own market, and forest trails start where the streets end. It is calm, spread out and short of old buildings. Governments warn of terrorism and advise against travel to parts of the country, and protests can seal the roads, so check before you go."
highlights: [Faisal Mosque at dusk, A morning on Trail 3, Gandharan Buddhas at Taxila]
bestMonths: [3, 4, 10, 11]
nights: [2, 3]
climate:
  highC: [18, 20, 25, 31, 36, 38, 35, 34, 33, 31, 25, 20]
  lowC: [3, 6, 10, 15, 20, 24, 24, 24, 21, 14, 8, 4]
  rainDays: [4, 6, 7, 5, 4, 5, 12, 12, 6, 2, 2, 2]
transport: { mode: taxi, kmh: 32, accessMinutes: 8, advice: "Distances are too long to walk, so use inDrive or Yango. The Metrobus runs to Rawalpindi. Carry your passport for checkpoints.", links: [[F sectors, Margalla Hills, taxi, 25], [F sectors, Taxila, taxi, 65]] }
areas:
  - { name: F sectors, at: [33.7300, 73.0630], stay: true, about: "Villas, guesthouses and markets under the hills." }
  - { name: Margalla Hills, at: [33.7400, 73.0570], about: "The wooded ridge behind the city." }
  - { name: Shakarparian, at: [33.6900, 73.0720], about: "A low hill of parks and museums." }
  - { name: Rawal Lake, at: [33.7150, 73.1300], about: "The reservoir on the eastern edge." }
  - { name: Rawalpindi, at: [33.6170, 73.0570], about: "The older, noisier twin city." }
  - { name: Taxila, at: [33.7460, 72.8280], about: "Ancient sites off the Grand Trunk Road." }
hubs:
  - { name: Islamabad Airport, is: airport, code: ISB, at: [33.5560, 72.8340], by: taxi, minutes: 45, how: "Radio cabs follow the Srinagar Highway into town." }
dishes:
  - { name: chapli kebab, for: meal, diets: [halal], about: "A wide fried beef patty with pomegranate seeds." }
  - { name: Kabuli pulao, for: meal, diets: [halal], about: "Afghan rice with lamb, carrot and raisins." }
  - { name: doodh patti, for: drink, diets: [vegetarian], about: "Tea boiled in milk with no water." }
sights:
  - { name: Faisal Mosque, is: mosque, area: F sectors, at: [33.7296, 73.0372], fame: 5, minutes: 60, tags: [architecture, religion], setting: mixed, price: 0, hours: "09:00-20:00; Fr 15:00-20:00",
      why: "A desert tent in white concrete", about: "Four pencil minarets pin the national mosque to the foot of the hills." }
  - { name: Pakistan Monument, is: landmark, area: Shakarparian, at: [33.6934, 73.0683], fame: 5, minutes: 50, tags: [history, views], setting: outdoor, price: 1, hours: "10:00-20:00",
      why: "Granite petals for the provinces", about: "Reliefs inside them show the country's landmarks and founders." }
  - { name: Daman-e-Koh, is: viewpoint, area: Margalla Hills, at: [33.7385, 73.0565], fame: 4, minutes: 50, tags: [views], setting: outdoor, price: 0, hours: "08:00-21:00", best: sunset,
      why: "See the grid as its planners did", about: "Monkeys work the terraces halfway up the ridge." }
  - { name: Lok Virsa Museum, is: museum, area: Shakarparian, at: [33.6885, 73.0725], fame: 4, minutes: 100, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00; Fr 10:00-13:00,14:30-18:00", kids: great,
      why: "Truck art, embroidery and carved doors", about: "Life-size scenes cover every region's crafts and love stories." }
  - { name: Margalla Trail 3, is: hike, area: F sectors, at: [33.7420, 73.0800], fame: 4, minutes: 120, tags: [nature, views], setting: outdoor, price: 0, hours: "07:00-17:00", best: morning, effort: hard,
      why: "The capital's daily climb", about: "A stony path gains the first viewpoint in about 45 minutes; go in company." }
  - { name: Saidpur Village, is: quarter, area: F sectors, at: [33.7425, 73.0680], fame: 3, minutes: 40, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A hamlet older than the city", about: "A Hindu temple and a gurdwara survive on its square." }
  - { name: Taxila Museum, is: museum, area: Taxila, at: [33.7460, 72.8188], fame: 4, minutes: 70, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 09:00-16:00",
      why: "Buddhas with Greek faces", about: "Stucco heads and coins come from the digs all around." }
  - { name: Dharmarajika Stupa, is: ruins, area: Taxila, at: [33.7447, 72.8420], fame: 3, minutes: 45, tags: [history, religion], setting: outdoor, price: 1, hours: "09:00-16:00",
      why: "A relic mound credited to Ashoka", about: "Monks' cells and votive shrines lie in the grass about it." }
  - { name: Pakistan Museum of Natural History, is: museum, area: Shakarparian, at: [33.6865, 73.0765], fame: 2, minutes: 60, tags: [science], setting: indoor, price: 1, hours: "Sa-Th 10:00-16:30", kids: great,
      why: "A giant hornless rhino, life-size", about: "Gemstones and a whale skeleton are the other draws." }
  - { name: Lake View Park, is: park, area: Rawal Lake, at: [33.7155, 73.1310], fame: 3, minutes: 90, tags: [nature, animals], setting: outdoor, price: 1, hours: "09:00-19:00", kids: great,
      why: "Picnics and a walk-in aviary", about: "Families fill the shore of Rawal Lake on Sundays." }
  - { name: Raja Bazaar, is: market, area: Rawalpindi, at: [33.6165, 73.0570], fame: 3, minutes: 75, tags: [local-life, shopping], setting: outdoor, price: 0, hours: "Sa-Th 10:30-20:00", best: morning,
      why: "All the disorder Islamabad left out", about: "Trading lanes fan out from Fawara Chowk under wooden balconies." }
  - { name: Jinnah Super Market, aka: [F-7 Markaz], is: quarter, area: F sectors, at: [33.7205, 73.0560], fame: 2, minutes: 60, tags: [shopping, food], setting: mixed, price: 0, hours: "11:00-22:00", best: evening,
      why: "Shawls, tea and a huge bookshop", about: "Saeed Book Bank anchors the liveliest of the sector centres." }
eateries:
  - { name: Kabul Restaurant, area: F sectors, at: [33.7212, 73.0550], cuisine: [afghan], price: 2, serves: [lunch, dinner], diets: [halal], hours: "12:00-23:00",
      why: "Skewers and dumplings in F-7" }
  - { name: Savour Foods, area: F sectors, at: [33.7130, 73.0630], cuisine: [pakistani], price: 1, serves: [lunch, dinner], diets: [halal], hours: "11:00-22:30",
      why: "Pulao and kebab for the Blue Area" }
  - { name: Tuscany Courtyard, area: F sectors, at: [33.7355, 73.0785], cuisine: [italian], price: 3, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "12:00-23:30", kids: great,
      why: "Pasta on a Kohsar Market terrace" }
  - { name: Chaaye Khana, area: F sectors, at: [33.7295, 73.0750], cuisine: [cafe], price: 2, serves: [breakfast, lunch, snack], diets: [halal], hours: "08:00-23:00",
      why: "Long breakfasts and many teas" }
