name: Copenhagen
aka: [København, Kobenhavn, Kopenhagen, Copenhague]
depth: full
country: DK
region: europe
timeZone: Europe/Copenhagen
at: [55.6786, 12.5770]
categories: [city]
tagline: Bicycles, rye bread and harbour swims
expect: >-
  Copenhagen is flat, low and built round a harbour clean enough to swim in, with three royal palaces within a half-hour walk.
  Beds and dinners are among the dearest in Europe, so bakeries and food halls earn their place.
  Many museums shut on Mondays, Tivoli closes between its seasons, and in December it is dark by four.
  Look for bicycles before stepping off any kerb or bus.
highlights:
  - Tivoli when the lamps come on
  - Herring and snaps in a cellar lunch room
  - A boat under the low bridges of Christianshavn
  - The crown jewels at Rosenborg
  - Sculpture above the sea at Louisiana
bestMonths: [5, 6, 7, 8, 9]
nights: [3, 5]
climate:
  highC: [3, 4, 7, 12, 17, 20, 22, 22, 18, 13, 8, 5]
  lowC: [-1, -1, 1, 4, 9, 12, 15, 15, 11, 7, 4, 1]
  rainDays: [10, 8, 8, 7, 8, 9, 9, 10, 9, 10, 10, 11]
closingDays: Jan 1,Dec 24,Dec 25 off
transport:
  mode: metro
  kmh: 25
  accessMinutes: 12
  advice: >-
    Walk or hire a bicycle in the centre. The driverless metro runs all night, and one zoned ticket also covers S-trains,
    buses and the yellow harbour buses. Buy before boarding, at a machine or by app: there are no gates, but checks are frequent.
    A City Pass includes the airport.
  links:
    - [Refshaleøen, Indre By, bus, 30]
    - [Refshaleøen, Frederiksstaden, ferry, 30]
    - [Refshaleøen, Kastellet, ferry, 30]
    - [Refshaleøen, Christianshavn, bus, 20]
    - [Refshaleøen, Nørreport, bus, 35]
    - [Refshaleøen, Vesterbro, bus, 40]
    - [Hellerup, Indre By, bus, 40]
    - [Bispebjerg, Indre By, bus, 35]
    - [Bispebjerg, Nørrebro, bus, 25]
areas:
  - { name: Indre By, aka: [City Centre, Latin Quarter, Slotsholmen], at: [55.6780, 12.5750], stay: true,
      about: "The medieval street plan between Tivoli and Kongens Nytorv, much of it closed to cars." }
  - { name: Frederiksstaden, at: [55.6830, 12.5915], stay: true,
      about: "Rococo mansions and warehouse hotels from Nyhavn to the royal palace." }
  - { name: Nørreport, at: [55.6855, 12.5740], stay: true,
      about: "Parks and museums on the line of the old ramparts, beside the busiest station." }
  - { name: Kastellet, aka: [Langelinie], at: [55.6905, 12.5960],
      about: "Green earthworks and a promenade at the harbour mouth." }
  - { name: Christianshavn, at: [55.6735, 12.5940],
      about: "A canal district laid out on Dutch lines, with houseboats along its quays." }
  - { name: Vesterbro, at: [55.6690, 12.5550], stay: true,
      about: "Former slaughterhouses and tenements behind the station, now full of bars and cheaper hotels." }
  - { name: Nørrebro, at: [55.6920, 12.5520],
      about: "The young, mixed district over the lakes, good for bakeries and second-hand shops." }
  - { name: Frederiksberg, at: [55.6730, 12.5260],
      about: "A prosperous borough built round a palace park and the zoo." }
  - { name: Refshaleøen, at: [55.6910, 12.6130],
      about: "A disused shipyard given over to food stalls and art." }
  - { name: Amager coast, aka: [Kastrup], at: [55.6480, 12.6470],
      about: "The shore of the Øresund on the metro line to the airport." }
  - { name: Hellerup, at: [55.7270, 12.5790],
      about: "A northern suburb on the site of the Tuborg brewery." }
  - { name: Bispebjerg, at: [55.7160, 12.5335],
      about: "A hill of yellow-brick housing from the 1920s." }
hubs:
  - { name: Copenhagen Airport, aka: [Kastrup Airport], is: airport, code: CPH, at: [55.6298, 12.6493], by: metro, minutes: 30,
      how: "Metro M2 reaches Kongens Nytorv in a quarter of an hour, and trains take as long to the central station." }
  - { name: Copenhagen Central Station, aka: [København H], is: station, at: [55.6728, 12.5648], by: walk, minutes: 15,
      how: "Leave on the Tivoli side and cross City Hall Square, or ride M3 or M4 to Gammel Strand." }
dishes:
  - { name: smørrebrød, for: meal, about: "Buttered rye under herring, plaice or beef, eaten at lunch with a knife and fork, fish first." }
  - { name: stegt flæsk, for: meal, about: "Crisp slices of pork belly with potatoes and parsley sauce." }
  - { name: frikadeller, for: meal, about: "Flattened pork meatballs, usually with pickled red cabbage." }
  - { name: a Danish hot dog, for: snack, about: "A sausage from a street cart with remoulade, pickles and both raw and fried onion." }
  - { name: tebirkes, for: snack, diets: [vegetarian], about: "A flaky morning pastry coated in poppy seeds." }
  - { name: snaps, for: drink, about: "Caraway or dill aquavit, poured cold to go with herring." }
sights:
  - { name: Nyhavn, aka: [New Harbour], is: quarter, area: Frederiksstaden, at: [55.6801, 12.5894], fame: 5, minutes: 40, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", best: afternoon,
      why: "Painted gables and wooden ships", about: "A canal dug in the 1670s, where Hans Christian Andersen lodged at three different addresses.", tip: "The quayside restaurants charge for the address, so eat elsewhere." }
  - { name: Tivoli Gardens, aka: [Tivoli], is: theme-park, area: Indre By, at: [55.6745, 12.5657], fame: 5, minutes: 210, tags: [adventure, music, history], setting: outdoor, price: 3, hours: "Apr 10-Sep 18 11:00-22:00; Oct 12-Oct 31 11:00-22:00; Nov 20-Dec 30 11:00-22:00; Dec 24 off", best: afternoon, kids: great, everyDay: true,
      why: "Rides and lanterns since 1843", about: "A pleasure garden with a wooden roller coaster, a pantomime theatre and flower beds, open for summer, Halloween and Christmas.", tip: "Rides cost extra, and the season dates shift a little each year." }
  - { name: Rosenborg Castle, aka: [Rosenborg Slot], is: castle, area: Nørreport, at: [55.6858, 12.5773], fame: 5, minutes: 90, tags: [history, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-16:00; Jun-Aug 10:00-17:00", book: advised,
      why: "Crown jewels under a brick castle", about: "Christian IV's summer house keeps its panelled rooms, a narwhal-tusk throne and three silver lions." }
  - { name: The Little Mermaid, aka: [Den Lille Havfrue], is: landmark, area: Kastellet, at: [55.6929, 12.5993], fame: 4, minutes: 15, tags: [art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Andersen's heroine on her boulder", about: "Edvard Eriksen's bronze of 1913 is only 1.25 metres tall and usually ringed by coach parties." }
  - { name: Christiansborg Palace, aka: [Christiansborg Slot], is: palace, area: Indre By, at: [55.6762, 12.5802], fame: 4, minutes: 105, tags: [history, art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00; Apr-Sep 10:00-17:00",
      why: "Danish history in bright tapestry", about: "Parliament shares this palace with the royal reception rooms, a copper-hung kitchen and the ruins of two older castles.", tip: "The reception rooms close for state occasions." }
  - { name: Amalienborg, aka: [Amalienborg Palace, Amalienborg Museum], is: palace, area: Frederiksstaden, at: [55.6841, 12.5931], fame: 4, minutes: 75, tags: [history, architecture], setting: mixed, price: 2, hours: "Tu-Su 10:00-15:00; Jun-Aug 10:00-16:00",
      why: "The king's home and his guards", about: "Four matching mansions face an octagonal square, and one displays the private studies of past monarchs.", tip: "The guard changes in the square at noon, and watching is free." }
  - { name: Canal tour, aka: [Copenhagen canal cruise], is: boat, area: Frederiksstaden, at: [55.6805, 12.5875], fame: 4, minutes: 70, tags: [views, architecture], setting: mixed, price: 2, hours: "10:00-15:30; May-Sep 10:00-18:00", kids: great, daylight: true,
      why: "Duck your head for the bridges", about: "Flat boats loop from Nyhavn past the Opera House, the naval yards and Christianshavn, under cover in winter." }
  - { name: Round Tower, aka: [Rundetaarn], is: viewpoint, area: Indre By, at: [55.6814, 12.5758], fame: 4, minutes: 45, tags: [views, history, science], setting: mixed, price: 1, hours: "10:00-18:00; Apr-Sep 10:00-20:00", kids: great, effort: moderate,
      why: "A spiral ramp to the rooftops", about: "An observatory of 1642 climbed by a brick slope wide enough for a horse." }
  - { name: Ny Carlsberg Glyptotek, aka: [Glyptoteket], is: gallery, area: Indre By, at: [55.6730, 12.5725], fame: 4, minutes: 105, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00; Th 10:00-21:00",
      why: "Marbles and Gauguins round palms", about: "A brewer's collection of Roman heads, Egyptian tombs and French art, arranged about a domed winter garden." }
  - { name: National Museum of Denmark, aka: [Nationalmuseet], is: museum, area: Indre By, at: [55.6747, 12.5747], fame: 4, minutes: 135, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00; Jun-Sep 10:00-17:00", kids: great,
      why: "Viking silver and the Sun Chariot", about: "Bog finds, rune stones and oak coffins fill the ground floor, beside a wing where children may handle everything." }
  - { name: Christiania, aka: [Freetown Christiania], is: quarter, area: Christianshavn, at: [55.6736, 12.5977], fame: 4, minutes: 60, tags: [local-life, art], setting: outdoor, price: 0, hours: "24/7", daylight: true, kids: dull,
      why: "A barracks squatted since 1971", about: "Several hundred people live by their own rules in murals, workshops and self-built houses along the moat.", tip: "Ask before photographing people or homes. Cannabis is illegal here as elsewhere in Denmark." }
  - { name: Church of Our Saviour, aka: [Vor Frelsers Kirke], is: viewpoint, area: Christianshavn, at: [55.6728, 12.5940], fame: 4, minutes: 50, tags: [views, architecture], setting: mixed, price: 1, hours: "Mar-Dec 15 09:00-19:00", best: sunset, effort: hard, book: advised, daylight: true,
      why: "Stairs on the outside of a spire", about: "The last 150 of 400 steps wind through the open air, narrowing to nothing below a gilt globe.", tip: "The tower shuts in heavy rain, ice or high wind." }
  - { name: Torvehallerne, is: market, area: Nørreport, at: [55.6838, 12.5696], fame: 4, minutes: 45, tags: [food, shopping], setting: indoor, price: 0, hours: "10:00-18:00; Su 11:00-17:00", best: morning,
      why: "Two glass halls of Danish produce", about: "Fishmongers, cheese counters and coffee roasters trade either side of a yard of fruit and flowers." }
  - { name: Strøget, aka: [Amagertorv], is: quarter, area: Indre By, at: [55.6787, 12.5790], fame: 3, minutes: 60, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A kilometre of car-free shopping", about: "The main pedestrian street is best at Amagertorv, where the porcelain, silver and furniture houses stand." }
  - { name: National Gallery of Denmark, aka: [SMK, Statens Museum for Kunst], is: gallery, area: Nørreport, at: [55.6887, 12.5784], fame: 3, minutes: 120, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00; We 10:00-20:00",
      why: "Hammershøi's rooms, Matisse's colour", about: "Seven centuries of painting, strongest in the Danish Golden Age and early French modernism." }
  - { name: Designmuseum Danmark, aka: [Danish Design Museum], is: museum, area: Frederiksstaden, at: [55.6864, 12.5932], fame: 3, minutes: 90, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "How the Danes perfected the chair", about: "Wegner, Jacobsen and Juhl are shown in a rococo hospital with a lime-tree courtyard." }
  - { name: Kastellet ramparts, aka: [Kastellet, The Citadel], is: park, area: Kastellet, at: [55.6911, 12.5939], fame: 3, minutes: 40, tags: [history, nature], setting: outdoor, price: 0, hours: "06:00-22:00",
      why: "A star fort with a windmill", about: "A path follows the grass bastions above red barracks that the army still uses." }
  - { name: The King's Garden, aka: [Kongens Have, Rosenborg Castle Gardens], is: garden, area: Nørreport, at: [55.6848, 12.5800], fame: 3, minutes: 35, tags: [nature, local-life], setting: outdoor, price: 0, hours: "07:00-17:00; Apr-Sep 07:00-20:00", kids: great,
      why: "The centre's picnic lawn", about: "The oldest royal garden in the country has lime avenues, roses and a playground with a dragon's egg." }
  - { name: Marble Church, aka: [Frederik's Church, Marmorkirken], is: church, area: Frederiksstaden, at: [55.6850, 12.5897], fame: 3, minutes: 20, tags: [architecture, religion], setting: indoor, price: 0, hours: "Mo-Th,Sa 10:00-17:00; Fr,Su 12:30-17:00",
      why: "A dome 31 metres across", about: "Begun in 1749 on the axis of Amalienborg, it stood roofless for over a century when the money ran out." }
  - { name: Botanical Garden, aka: [Botanisk Have, University of Copenhagen Botanical Garden], is: garden, area: Nørreport, at: [55.6853, 12.5732], fame: 3, minutes: 50, tags: [nature, science], setting: outdoor, price: 0, hours: "08:30-16:00; Apr-Sep 08:30-18:00",
      why: "Rock gardens on the old moat", about: "The university's plant collection surrounds a lake left over from the city defences." }
  - { name: The Blue Planet, aka: [Den Blå Planet, National Aquarium Denmark], is: aquarium, area: Amager coast, at: [55.6381, 12.6561], fame: 3, minutes: 120, tags: [animals, science], setting: indoor, price: 3, hours: "10:00-17:00", kids: great,
      why: "Sea otters and a shark tunnel", about: "The national aquarium occupies a whirlpool of aluminium on the shore near Kastrup metro." }
  - { name: Copenhagen Zoo, aka: [København Zoo], is: zoo, area: Frederiksberg, at: [55.6724, 12.5225], fame: 3, minutes: 180, tags: [animals], setting: outdoor, price: 3, hours: "10:00-16:00; Apr-Sep 10:00-17:00", kids: great,
      why: "Polar bears swimming overhead", about: "A compact zoo of 1859 with a glass-domed elephant house by Norman Foster." }
  - { name: Reffen, aka: [Copenhagen Street Food], is: market, area: Refshaleøen, at: [55.6935, 12.6080], fame: 3, minutes: 90, tags: [food, views], setting: outdoor, price: 0, hours: "Apr-Sep 12:00-21:30", best: sunset, kids: great,
      why: "Container kitchens facing the sunset", about: "Dozens of food stalls and rows of deckchairs on a shipyard quay." }
  - { name: Meatpacking District, aka: [Kødbyen], is: nightlife, area: Vesterbro, at: [55.6683, 12.5600], fame: 3, minutes: 90, tags: [nightlife, food], setting: mixed, price: 0, hours: "17:00-24:00", best: evening, kids: no,
      why: "Bars in white-tiled butchers' halls", about: "The 1930s meat market fills with drinkers at trestle tables, most of all from Thursday to Saturday." }
  - { name: Assistens Cemetery, aka: [Assistens Kirkegård], is: park, area: Nørrebro, at: [55.6905, 12.5505], fame: 3, minutes: 45, tags: [history, nature], setting: outdoor, price: 0, hours: "07:00-19:00; Apr-Sep 07:00-22:00",
      why: "Sunbathers among famous graves", about: "Andersen, Kierkegaard and Niels Bohr lie in what Nørrebro treats as its park." }
  - { name: Experimentarium, is: museum, area: Hellerup, at: [55.7268, 12.5797], fame: 3, minutes: 180, tags: [science], setting: indoor, price: 3, hours: "09:30-17:00", kids: great,
      why: "Stand inside a soap bubble", about: "Floors of hands-on physics joined by a copper helix staircase." }
  - { name: Grundtvig's Church, aka: [Grundtvigs Kirke], is: church, area: Bispebjerg, at: [55.7166, 12.5336], fame: 3, minutes: 35, tags: [architecture, religion], setting: indoor, price: 0, hours: "Tu-Sa 10:00-16:00", kids: dull,
      why: "A brick organ the size of a cathedral", about: "Millions of pale yellow bricks make an expressionist nave with no ornament at all." }
  - { name: Frederiksberg Gardens, aka: [Frederiksberg Have], is: park, area: Frederiksberg, at: [55.6750, 12.5300], fame: 2, minutes: 60, tags: [nature], setting: outdoor, price: 0, hours: "07:00-17:00; Apr-Sep 07:00-20:00",
      why: "Canals, herons and a palace slope", about: "A romantic landscape park where one path looks straight into the zoo's elephant yard." }
  - { name: Home of Carlsberg, aka: [Carlsberg Brewery], is: museum, area: Vesterbro, at: [55.6648, 12.5298], fame: 2, minutes: 100, tags: [food, history], setting: indoor, price: 3, hours: "10:00-18:00", kids: dull,
      why: "Dray horses and a family feud", about: "The original brewery of 1847 tells the story of the Jacobsens and ends with a beer." }
  - { name: The Cisterns, aka: [Cisternerne], is: gallery, area: Frederiksberg, at: [55.6695, 12.5243], fame: 2, minutes: 45, tags: [art, architecture], setting: indoor, price: 2, hours: "Apr-Nov Tu-Su 11:00-18:00",
      why: "Art in a dripping reservoir", about: "One artist a year takes over the cold, dark water tanks below Søndermarken." }
  - { name: Museum of Danish Resistance, aka: [Frihedsmuseet], is: museum, area: Kastellet, at: [55.6878, 12.5955], fame: 2, minutes: 80, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Five lives under the occupation", about: "Underground rooms follow saboteurs, printers and a collaborator from 1940 to 1945." }
  - { name: The Black Diamond, aka: [Den Sorte Diamant, Royal Danish Library], is: landmark, area: Indre By, at: [55.6734, 12.5826], fame: 2, minutes: 30, tags: [architecture], setting: indoor, price: 0, hours: "Mo-Sa 09:00-18:00",
      why: "A granite library over the water", about: "Wavy balconies overlook the harbour, and a bridge leads back to the old reading rooms." }
  - { name: Danish Architecture Center, aka: [DAC, BLOX], is: museum, area: Indre By, at: [55.6720, 12.5787], fame: 2, minutes: 70, tags: [architecture], setting: indoor, price: 2, hours: "10:00-18:00",
      why: "Why the city works as it does", about: "Models and changing shows on Danish building, inside a stack of green glass boxes." }
  - { name: Thorvaldsen Museum, aka: [Thorvaldsens Museum], is: gallery, area: Indre By, at: [55.6767, 12.5782], fame: 2, minutes: 55, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", kids: dull,
      why: "White marble in Pompeian rooms", about: "The neoclassical sculptor left his life's work to the city and is buried in the courtyard." }
  - { name: The David Collection, aka: [Davids Samling], is: gallery, area: Nørreport, at: [55.6843, 12.5823], fame: 2, minutes: 70, tags: [art, history], setting: indoor, price: 0, hours: "Tu-Su 10:00-17:00", kids: dull,
      why: "Islamic art in a lawyer's town house", about: "Miniatures, ceramics and textiles from Spain to India take up the upper floors." }
  - { name: CopenHill, aka: [Amager Bakke], is: viewpoint, area: Refshaleøen, at: [55.6845, 12.6205], fame: 2, minutes: 60, tags: [views, architecture, sport], setting: outdoor, price: 0, hours: "12:00-17:00", effort: moderate, daylight: true,
      why: "A ski slope on a power station", about: "A path climbs beside the dry piste to the roof of a waste incinerator, with Sweden in view." }
  - { name: Superkilen, is: park, area: Nørrebro, at: [55.7005, 12.5425], fame: 2, minutes: 35, tags: [local-life, art], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Street furniture from 50 countries", about: "Residents chose its Moroccan fountain, Japanese octopus slide and Iraqi swings." }
  - { name: Islands Brygge Harbour Bath, aka: [Havnebadet Islands Brygge], is: activity, area: Christianshavn, at: [55.6686, 12.5775], fame: 2, minutes: 75, tags: [sport, local-life], setting: outdoor, price: 0, hours: "Jun-Aug 10:00-18:00", kids: great,
      why: "Jump into the harbour", about: "Timber decks enclose shallow pools and a diving tower, with lifeguards in summer.", tip: "A red flag after heavy rain means that the water is unfit for swimming." }
  - { name: Amager Beach Park, aka: [Amager Strandpark], is: beach, area: Amager coast, at: [55.6560, 12.6400], fame: 2, minutes: 100, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Dunes at the end of a metro ride", about: "A man-made island two kilometres long shelters a shallow lagoon." }
  - { name: La Fontaine, is: nightlife, area: Indre By, at: [55.6772, 12.5758], fame: 2, minutes: 100, tags: [music, nightlife], setting: indoor, price: 2, hours: "Fr-Su 20:00-01:00", best: evening, kids: no,
      why: "The city's oldest jazz club", about: "A cramped room on Kompagnistræde where touring players drop in for late jam sessions." }
eateries:
  - { name: Schønnemann, area: Nørreport, at: [55.6828, 12.5755], cuisine: [danish], price: 3, serves: [lunch], hours: "Mo-Sa 11:30-17:00", book: required, kids: dull,
      why: "Herring and snaps since 1877" }
  - { name: Aamanns 1921, area: Indre By, at: [55.6797, 12.5768], cuisine: [danish], price: 3, serves: [lunch, dinner], hours: "12:00-16:00; We-Sa 12:00-16:00,18:00-22:00", book: advised,
      why: "Open sandwiches, lightened" }
  - { name: Restaurant Puk, area: Indre By, at: [55.6760, 12.5738], cuisine: [danish], price: 2, serves: [lunch, dinner], hours: "11:30-22:00", book: advised,
      why: "Roast pork in a low cellar" }
  - { name: Conditori La Glace, area: Indre By, at: [55.6785, 12.5735], cuisine: [bakery, cafe], price: 2, serves: [breakfast, snack], diets: [vegetarian], hours: "09:00-18:00; Su 10:00-18:00", kids: great,
      why: "Layer cakes and pots of chocolate" }
  - { name: Sankt Peders Bageri, area: Indre By, at: [55.6791, 12.5692], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "Mo-Sa 07:00-17:00",
      why: "Outsize cinnamon rolls on Wednesdays" }
  - { name: RizRaz, area: Indre By, at: [55.6768, 12.5745], cuisine: [mediterranean], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:30-22:00",
      why: "A meat-free buffet on Kompagnistræde" }
  - { name: DØP, aka: [Den Økologiske Pølsemand], area: Indre By, at: [55.6815, 12.5755], cuisine: [hot-dogs], price: 1, serves: [lunch, snack], diets: [vegetarian, vegan], hours: "Mo-Sa 11:00-18:00", kids: great,
      why: "Organic hot dogs by the Round Tower" }
  - { name: Gasoline Grill, area: Frederiksstaden, at: [55.6833, 12.5852], cuisine: [burgers], price: 1, serves: [lunch, dinner], hours: "11:00-20:00", kids: great,
      why: "Burgers from a petrol station" }
  - { name: Told & Snaps, area: Frederiksstaden, at: [55.6805, 12.5917], cuisine: [danish], price: 3, serves: [lunch], hours: "Mo-Sa 11:30-16:00", book: advised,
      why: "A proper lunch just off Nyhavn" }
  - { name: Det Lille Apotek, area: Indre By, at: [55.6805, 12.5738], cuisine: [danish], price: 2, serves: [lunch, dinner], hours: "11:30-22:00",
      why: "Old dishes in a former pharmacy" }
  - { name: Høst, area: Nørreport, at: [55.6832, 12.5660], cuisine: [nordic], price: 4, serves: [dinner], hours: "17:30-23:00", book: advised, kids: dull,
      why: "Nordic set menus among bare planks" }
  - { name: Kødbyens Fiskebar, area: Vesterbro, at: [55.6678, 12.5597], cuisine: [seafood], price: 3, serves: [dinner], hours: "17:30-23:00", book: advised,
      why: "Oysters under a concrete bull" }
  - { name: Mother, area: Vesterbro, at: [55.6683, 12.5582], cuisine: [pizza, italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-22:00", kids: great,
      why: "Sourdough pizza at long tables" }
  - { name: Warpigs, area: Vesterbro, at: [55.6685, 12.5600], cuisine: [barbecue], price: 2, serves: [lunch, dinner], hours: "11:30-22:00",
      why: "Brisket by weight, beer brewed on site" }
  - { name: Bæst, area: Nørrebro, at: [55.6921, 12.5562], cuisine: [pizza, italian], price: 3, serves: [dinner], diets: [vegetarian], hours: "17:00-22:00", book: advised,
      why: "Mozzarella made upstairs" }
  - { name: Grød Jægersborggade, area: Nørrebro, at: [55.6937, 12.5425], cuisine: [cafe], price: 1, serves: [breakfast, lunch], diets: [vegetarian, vegan], hours: "09:00-16:00",
      why: "Porridge, dal and risotto by the bowl" }
  - { name: Café Wilder, area: Christianshavn, at: [55.6741, 12.5918], cuisine: [french, danish], price: 2, serves: [lunch, dinner], hours: "11:30-22:00",
      why: "A corner bistro by the canal" }
  - { name: Hansens Gamle Familiehave, area: Frederiksberg, at: [55.6725, 12.5312], cuisine: [danish], price: 2, serves: [lunch, dinner], hours: "Tu-Sa 11:30-22:00; Su 11:30-16:00",
      why: "Checked cloths beside the palace park" }
dayTrips:
  - name: Helsingør and Louisiana
    aka: [Elsinore, Helsingør, Humlebæk]
    at: [56.0340, 12.6140]
    by: train
    minutes: 60
    around: train
    how: "Coast line trains run several times an hour from the central station, calling at Humlebæk for Louisiana."
    about: "Hamlet's castle and a modern art museum on the shore facing Sweden."
    sights:
      - { name: Kronborg Castle, aka: [Kronborg], is: castle, at: [56.0390, 12.6212], fame: 4, minutes: 120, tags: [history, architecture], setting: mixed, price: 2, hours: "Tu-Su 11:00-16:00; May-Oct 10:00-17:00", kids: great,
          why: "Shakespeare's Elsinore", about: "The fortress that taxed every ship entering the Baltic has a 62-metre ballroom and dark casemates." }
      - { name: Louisiana Museum of Modern Art, is: gallery, at: [55.9694, 12.5430], fame: 4, minutes: 150, tags: [art, architecture, views], setting: mixed, price: 2, hours: "Tu-Fr 11:00-22:00; Sa,Su 11:00-18:00",
          why: "Giacometti, Calder and the sea", about: "Glass corridors link low galleries round a sculpture lawn, with a three-storey wing for children." }
      - { name: Maritime Museum of Denmark, aka: [M/S Museet for Søfart], is: museum, at: [56.0390, 12.6162], fame: 2, minutes: 70, tags: [history, architecture], setting: indoor, price: 2, hours: "Tu-Su 11:00-17:00",
          why: "A museum sunk round a dry dock", about: "Sloping galleries cover sailors' lives from sail to the container ship." }
  - name: Roskilde
    at: [55.6415, 12.0840]
    by: train
    minutes: 45
    how: "Frequent trains take about 25 minutes, and the fjord is a 25-minute walk downhill by way of the cathedral."
    about: "The medieval capital, at the head of a shallow fjord."
    sights:
      - { name: Viking Ship Museum, aka: [Vikingeskibsmuseet], is: museum, at: [55.6506, 12.0805], fame: 4, minutes: 120, tags: [history], setting: mixed, price: 2, hours: "10:00-16:00; May-Sep 10:00-17:00", kids: great,
          why: "Five ships raised from the fjord", about: "Wrecks scuttled in the 11th century stand beside a yard that builds copies, which visitors row in summer." }
      - { name: Roskilde Cathedral, aka: [Roskilde Domkirke], is: church, at: [55.6426, 12.0800], fame: 3, minutes: 70, tags: [history, religion, architecture], setting: indoor, price: 1, hours: "Mo-Sa 10:00-16:00; Su 13:00-16:00",
          why: "Tombs of some forty kings and queens", about: "An early brick Gothic church to which each dynasty added a burial chapel in its own taste." }
  - name: Hillerød
    at: [55.9310, 12.3040]
    by: train
    minutes: 60
    how: "Ride S-train A to the end of the line and walk 20 minutes along the lake."
    about: "A market town beside the largest Renaissance palace in Scandinavia."
    sights:
      - { name: Frederiksborg Castle, aka: [Frederiksborg Slot], is: palace, at: [55.9348, 12.3008], fame: 4, minutes: 135, tags: [history, art, architecture], setting: indoor, price: 2, hours: "11:00-15:00; Apr-Oct 10:00-17:00",
          why: "A palace across three islets", about: "Christian IV's showpiece holds the national portrait collection and a gilded chapel that survived the fire of 1859." }
      - { name: Frederiksborg Baroque Garden, is: garden, at: [55.9375, 12.3040], fame: 3, minutes: 50, tags: [nature, views], setting: outdoor, price: 0, hours: "10:00-17:00",
          why: "Royal monograms clipped in box", about: "Terraces and cascades rise from the far side of the lake." }
