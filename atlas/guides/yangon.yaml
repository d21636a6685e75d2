name: Yangon
aka: [Rangoon]
depth: short
country: MM
region: asia
timeZone: Asia/Yangon
at: [16.7760, 96.1590]
categories: [city]
tagline: A golden pagoda over a faded port
expect: >-
  Myanmar has been in civil war since the 2021 coup, and many governments advise against all or all but essential travel, Yangon included.
  Expect checkpoints, long power cuts, a risk of arbitrary arrest and a cash-only economy; confirm all opening times locally. The city has the country's holiest shrine and whole streets of decaying British buildings.
highlights: [Shwedagon as the lamps are lit, Colonial offices on Pansodan Street, Tea-leaf salad in a teashop]
bestMonths: [1, 2, 11, 12]
nights: [2, 3]
climate:
  highC: [33, 35, 37, 38, 34, 31, 30, 30, 31, 32, 33, 32]
  lowC: [17, 19, 21, 24, 25, 24, 24, 24, 24, 24, 22, 18]
  rainDays: [0, 0, 1, 2, 13, 25, 26, 26, 20, 12, 3, 0]
closingDays: Apr 13-Apr 17 off
transport: { mode: taxi, kmh: 17, accessMinutes: 7, advice: "Use Grab or agree taxi fares first, and be back at your hotel early. Never photograph soldiers, police or barricades." }
areas:
  - { name: Downtown, at: [16.7750, 96.1600], stay: true, about: "The British grid beside the river." }
  - { name: Bahan, at: [16.8000, 96.1560], stay: true, about: "Monasteries and gardens around the pagoda hill." }
hubs:
  - { name: Yangon Airport, is: airport, code: RGN, at: [16.9020, 96.1340], by: taxi, minutes: 50, how: "Arrange a hotel car or use the taxi desk." }
dishes:
  - { name: mohinga, for: meal, about: "Catfish and lemongrass soup over rice noodles." }
  - { name: lahpet thoke, for: snack, about: "Pickled tea leaves tossed with fried beans and garlic." }
  - { name: Shan noodles, for: meal, about: "Sticky rice noodles with chicken, tomato and peanuts." }
sights:
  - { name: Shwedagon Pagoda, is: temple, area: Bahan, at: [16.7983, 96.1496], fame: 5, minutes: 140, tags: [religion, architecture], setting: outdoor, price: 1, hours: "06:00-20:00", best: sunset, everyDay: true,
      why: "A hundred metres of gold plate", about: "Walk clockwise and barefoot among dozens of lesser shrines." }
  - { name: Sule Pagoda, is: temple, area: Downtown, at: [16.7744, 96.1588], fame: 4, minutes: 30, tags: [religion], setting: outdoor, price: 1, hours: "06:00-19:00", everyDay: true,
      why: "An ancient stupa as a roundabout", about: "The British laid out their streets from this point." }
  - { name: Bogyoke Aung San Market, aka: [Scott Market], is: market, area: Downtown, at: [16.7803, 96.1555], fame: 4, minutes: 70, tags: [shopping], setting: indoor, price: 0, hours: "Tu-Su 09:30-16:30", best: morning,
      why: "Lacquer and longyi cloth since 1926", about: "Pass over the gems, whose trade funds the military." }
  - { name: Chaukhtatgyi Buddha, is: temple, area: Bahan, at: [16.8117, 96.1637], fame: 4, minutes: 35, tags: [religion, art], setting: indoor, price: 0, hours: "06:00-19:00", kids: great,
      why: "A 66-metre sleeper with glass eyes", about: "The soles of the feet carry 108 symbols." }
  - { name: Pansodan Street, is: quarter, area: Downtown, at: [16.7720, 96.1618], fame: 4, minutes: 55, tags: [architecture, history], setting: outdoor, price: 0, hours: "07:00-18:00",
      why: "Trees sprouting from Edwardian banks", about: "Booksellers spread their stock under the porticoes." }
  - { name: Kandawgyi Lake, is: park, area: Bahan, at: [16.7960, 96.1660], fame: 4, minutes: 60, tags: [nature, views], setting: outdoor, price: 1, hours: "06:00-19:00", kids: great,
      why: "The great pagoda mirrored in water", about: "A concrete royal barge sits at the eastern shore." }
  - { name: Botataung Pagoda, is: temple, area: Downtown, at: [16.7684, 96.1720], fame: 3, minutes: 45, tags: [religion], setting: mixed, price: 1, hours: "06:00-19:00",
      why: "A stupa that you can walk inside", about: "It was rebuilt hollow after an RAF bomb in 1943." }
  - { name: National Museum of Myanmar, is: museum, area: Bahan, at: [16.7885, 96.1425], fame: 3, minutes: 90, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 09:30-16:00",
      why: "The last king's Lion Throne", about: "Regalia from Mandalay are shown in dim galleries." }
  - { name: Ngahtatgyi Buddha, is: temple, area: Bahan, at: [16.8085, 96.1623], fame: 3, minutes: 30, tags: [religion, art], setting: indoor, price: 1, hours: "07:00-18:00",
      why: "A seated giant in royal armour", about: "The carved wooden screen behind is as fine as the image." }
  - { name: Kheng Hock Keong, is: temple, area: Downtown, at: [16.7725, 96.1487], fame: 2, minutes: 35, tags: [religion, local-life], setting: mixed, price: 0, hours: "07:00-17:00",
      why: "Chinatown's temple to the sea goddess", about: "Old men play chess in its yard near the street markets." }
  - { name: Maha Bandula Park, is: park, area: Downtown, at: [16.7730, 96.1597], fame: 2, minutes: 25, tags: [history, nature], setting: outdoor, price: 0, hours: "07:00-18:00",
      why: "Lawns facing City Hall and the High Court", about: "The independence obelisk replaced a statue of Queen Victoria." }
eateries:
  - { name: Rangoon Tea House, area: Downtown, at: [16.7722, 96.1617], cuisine: [burmese], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-21:00", why: "Teashop dishes in a smart dining room" }
  - { name: 999 Shan Noodle Shop, area: Downtown, at: [16.7757, 96.1603], cuisine: [noodles], price: 1, serves: [breakfast, lunch], diets: [vegetarian], hours: "07:00-17:00", why: "A few tables behind City Hall" }
  - { name: Feel Myanmar Food, area: Bahan, at: [16.7875, 96.1440], cuisine: [burmese], price: 1, serves: [lunch, dinner], hours: "08:00-20:00", why: "Dozens of curries to point at" }
