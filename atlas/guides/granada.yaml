name: Granada
aka: [Grenade]
depth: short
country: ES
region: europe
timeZone: Europe/Madrid
at: [37.1765, -3.5970]
categories: [city]
tagline: The Alhambra, with snow behind it
expect: "The last Muslim capital in Spain faces its palace across a ravine, under the Sierra Nevada. Alhambra tickets sell out weeks or months ahead, so buy them before anything else. The old quarters are steep and pebbled, winter nights are cold, and a drink still comes with a free tapa."
highlights: [The Court of the Lions, Sunset from San Nicolás, Flamenco in a Sacromonte cave]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [13, 15, 19, 21, 25, 31, 35, 34, 29, 23, 17, 14]
  lowC: [1, 2, 5, 7, 11, 15, 17, 17, 14, 10, 5, 3]
  rainDays: [6, 6, 5, 6, 4, 2, 0, 1, 3, 5, 7, 7]
closingDays: Jan 1,Dec 25 off
transport: { mode: bus, kmh: 13, accessMinutes: 10, advice: "Red minibuses climb from near Plaza Nueva to the Alhambra, Albaicín and Sacromonte. Do not drive into the centre.", links: [[Alhambra hill, Centre, walk, 25], [Alhambra hill, Albaicín, walk, 30], [Albaicín, Centre, walk, 12]] }
areas:
  - { name: Centre, at: [37.1760, -3.5995], stay: true, about: "The level streets round the cathedral." }
  - { name: Albaicín, aka: [Albayzín, Sacromonte], at: [37.1810, -3.5910], stay: true, about: "White lanes and walled gardens on the hill opposite the palace." }
  - { name: Alhambra hill, at: [37.1755, -3.5875], about: "A wooded spur above the Darro." }
hubs:
  - { name: Granada Airport, is: airport, code: GRX, at: [37.1850, -3.7770], by: bus, minutes: 50, how: "A bus meets flights and stops on Gran Vía." }
  - { name: Granada station, is: station, at: [37.1840, -3.6090], by: taxi, minutes: 12, how: "Take a taxi, or a bus from Avenida de la Constitución." }
dishes:
  - { name: habas con jamón, for: meal, about: "Baby broad beans with mountain ham." }
  - { name: remojón, for: meal, about: "Orange, salt cod and olive salad." }
  - { name: a pionono, for: snack, diets: [vegetarian], about: "A syrupy sponge roll capped with toasted cream." }
sights:
  - { name: Alhambra and Generalife, aka: [Alhambra, Nasrid Palaces, Generalife], is: palace, area: Alhambra hill, at: [37.1745, -3.5850], fame: 5, minutes: 230, tags: [architecture, history, nature], setting: mixed, price: 2, hours: "08:30-18:00; Apr-Oct 14 08:30-20:00", best: morning, effort: moderate, book: required,
      why: "The sultans' city of stucco and water", about: "One ticket covers the fortress, the palaces and the summer gardens.", tip: "The time on the ticket is for the Nasrid Palaces and is strict. Bring your passport." }
  - { name: Mirador de San Nicolás, is: viewpoint, area: Albaicín, at: [37.1811, -3.5927], fame: 5, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Red walls against the Sierra", about: "Guitarists and crowds share a church terrace directly opposite the palace." }
  - { name: Albaicín lanes, aka: [Plaza Larga], is: quarter, area: Albaicín, at: [37.1825, -3.5935], fame: 4, minutes: 80, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "A Moorish street plan, unchanged", about: "Brick cisterns and converted minarets mark the way down to the tea shops." }
  - { name: Royal Chapel, aka: [Capilla Real], is: church, area: Centre, at: [37.1762, -3.5986], fame: 4, minutes: 45, tags: [history, art], setting: indoor, price: 1, hours: "Mo-Sa 10:00-18:00; Su 11:00-18:00",
      why: "The coffins of Ferdinand and Isabella", about: "Her crown and Flemish paintings are kept in the sacristy." }
  - { name: Granada Cathedral, is: church, area: Centre, at: [37.1765, -3.5995], fame: 4, minutes: 45, tags: [architecture, religion], setting: indoor, price: 1, hours: "Mo-Sa 10:00-18:00; Su 15:00-18:00",
      why: "A white Renaissance giant", about: "Diego de Siloé's rotunda replaced the great mosque." }
  - { name: Carrera del Darro, aka: [Paseo de los Tristes], is: quarter, area: Albaicín, at: [37.1785, -3.5925], fame: 4, minutes: 35, tags: [views, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Stone bridges under the towers", about: "A narrow road follows the stream up from Plaza Nueva." }
  - { name: Sacromonte cave flamenco, aka: [Zambra María la Canastera], is: show, area: Albaicín, at: [37.1812, -3.5860], fame: 4, minutes: 65, tags: [music], setting: indoor, price: 3, hours: "19:30-23:00", best: evening, book: advised,
      why: "Dancing an arm's length away", about: "Roma families perform in whitewashed caves hung with copper pans." }
  - { name: Sacromonte Caves Museum, is: museum, area: Albaicín, at: [37.1828, -3.5838], fame: 3, minutes: 55, tags: [history, local-life], setting: mixed, price: 1, hours: "10:00-18:00", effort: moderate, kids: great,
      why: "How people lived inside the hill", about: "Eleven caves are furnished as homes, a forge and a stable." }
  - { name: El Bañuelo, is: ruins, area: Albaicín, at: [37.1784, -3.5930], fame: 3, minutes: 20, tags: [history], setting: indoor, price: 1, hours: "10:00-14:30",
      why: "Baths lit through star-shaped holes", about: "They survived because a house was built on top." }
  - { name: San Jerónimo Monastery, is: church, area: Centre, at: [37.1793, -3.6040], fame: 3, minutes: 45, tags: [art, religion], setting: indoor, price: 1, hours: "10:00-13:00,16:00-18:00; Su 11:00-13:00,16:00-18:00",
      why: "An orange cloister and a painted nave", about: "The Great Captain of the Italian wars lies before a towering altarpiece." }
  - { name: Granada Charterhouse, aka: [La Cartuja], is: church, area: Centre, at: [37.1920, -3.5997], fame: 3, minutes: 50, tags: [architecture], setting: indoor, price: 1, hours: "10:00-17:30; Sa 10:00-12:15,15:00-17:30",
      why: "Spanish baroque at its wildest", about: "The sacristy seethes with white plaster and brown marble." }
  - { name: Carmen de los Mártires, is: garden, area: Alhambra hill, at: [37.1725, -3.5875], fame: 2, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "10:00-14:00",
      why: "Peacocks and a little lake", about: "A romantic garden that most Alhambra visitors walk past." }
  - { name: Science Park, aka: [Parque de las Ciencias], is: museum, area: Centre, at: [37.1628, -3.6060], fame: 2, minutes: 170, tags: [science], setting: mixed, price: 2, hours: "Tu-Sa 10:00-19:00; Su 10:00-15:00", kids: great,
      why: "A day off from monuments", about: "Hands-on halls surround a butterfly house and a lookout tower." }
eateries:
  - { name: Bodegas Castañeda, area: Centre, at: [37.1768, -3.5972], cuisine: [tapas], price: 2, serves: [lunch, dinner], hours: "12:00-16:30,19:30-24:00",
      why: "Vermouth from the barrel" }
  - { name: Los Diamantes, area: Centre, at: [37.1735, -3.5980], cuisine: [tapas, seafood], price: 1, serves: [lunch, dinner], hours: "13:00-16:00,20:30-23:30",
      why: "Fried fish with every beer" }
  - { name: Arrayanes, area: Albaicín, at: [37.1782, -3.5968], cuisine: [moroccan], price: 2, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "We-Mo 13:30-16:30,19:30-23:00",
      why: "Pastela and mint lemonade" }
  - { name: Chikito, area: Centre, at: [37.1720, -3.5975], cuisine: [andalusian], price: 3, serves: [lunch, dinner], hours: "Th-Tu 13:00-16:00,20:00-23:00",
      why: "Oxtail where Lorca's circle met" }
  - { name: Los Italianos, area: Centre, at: [37.1763, -3.5978], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian], hours: "Apr-Oct 10 10:00-24:00", kids: great,
      why: "Cassata in a cone since 1936" }
