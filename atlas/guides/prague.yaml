name: Prague
aka: [Praha, Prag, Praga]
depth: full
country: CZ
region: europe
timeZone: Europe/Prague
at: [50.0860, 14.4200]
categories: [city]
tagline: Spires, cobbles and cellar beer
expect: >-
  Prague came through the wars almost whole, so Gothic, baroque and art nouveau streets run unbroken on both banks of the Vltava.
  The route from Old Town Square over Charles Bridge to the castle is jammed from ten until dusk, but two streets away it is calm.
  Cobbles and the castle hill are hard on wheels and feet, and many gardens close from November to March.
  Pay in koruna, by card where you can, and avoid street exchange offices.
highlights:
  - Charles Bridge before breakfast
  - Stained glass in St Vitus Cathedral
  - The synagogues and cemetery of Josefov
  - Tank lager in a panelled pub
  - The line of bridges from Letná at sunset
bestMonths: [4, 5, 6, 9, 10]
nights: [3, 5]
climate:
  highC: [3, 5, 10, 16, 20, 24, 26, 26, 20, 14, 8, 4]
  lowC: [-2, -1, 2, 5, 10, 13, 15, 15, 11, 6, 3, -1]
  rainDays: [6, 5, 7, 6, 8, 9, 9, 8, 7, 6, 6, 7]
closingDays: Dec 24 off
transport:
  mode: tram
  kmh: 18
  accessMinutes: 10
  advice: >-
    Walk the centre and use trams for the hills; tram 22 climbs to the castle. Timed tickets cover trams, metro and buses.
    Buy them by card on board or in the PID Lítačka app, and stamp paper ones from station machines once.
    Order taxis by app instead of hailing them.
  links:
    - [Hradčany, Malá Strana, walk, 15]
    - [Hradčany, Old Town, tram, 25]
    - [Hradčany, New Town, tram, 30]
    - [Petřín, Malá Strana, walk, 25]
    - [Petřín, Hradčany, walk, 15]
    - [Petřín, Old Town, tram, 35]
    - [Petřín, Josefov, tram, 35]
    - [Petřín, New Town, tram, 35]
    - [Troja, Old Town, bus, 40]
    - [Troja, Josefov, bus, 40]
    - [Troja, New Town, bus, 40]
    - [Troja, Malá Strana, bus, 45]
    - [Troja, Hradčany, bus, 50]
    - [Troja, Holešovice, bus, 30]
areas:
  - { name: Old Town, aka: [Staré Město], at: [50.0865, 14.4200], stay: true,
      about: "The medieval merchants' town, central and loud with visitors into the night." }
  - { name: Josefov, aka: [Jewish Quarter], at: [50.0902, 14.4190],
      about: "Six synagogues left standing among the apartment blocks that replaced the ghetto." }
  - { name: Malá Strana, aka: [Lesser Town, Little Quarter], at: [50.0872, 14.4050], stay: true,
      about: "Baroque palaces and walled gardens between the river and the castle, quiet after dark." }
  - { name: Hradčany, aka: [Castle District], at: [50.0895, 14.3970],
      about: "The castle and the monasteries on the ridge behind it." }
  - { name: Petřín, at: [50.0830, 14.3955],
      about: "A hill of orchards and woods above the left bank." }
  - { name: New Town, aka: [Nové Město], at: [50.0795, 14.4230], stay: true,
      about: "Broad streets laid out in 1348, now the district of shops, theatres and trams." }
  - { name: Vyšehrad, at: [50.0645, 14.4190],
      about: "A fortified rock over the river, south of the centre." }
  - { name: Vinohrady, aka: [Žižkov], at: [50.0800, 14.4470], stay: true,
      about: "Residential hills with good cafés on the Vinohrady side and cheap pubs in Žižkov." }
  - { name: Holešovice, aka: [Letná], at: [50.1000, 14.4320],
      about: "Parks and converted factories inside the bend of the Vltava." }
  - { name: Troja, at: [50.1175, 14.4120],
      about: "A sunny slope on the northern edge, shared by the zoo and a vineyard." }
hubs:
  - { name: Prague Airport, aka: [Václav Havel Airport, Ruzyně], is: airport, code: PRG, at: [50.1062, 14.2669], by: bus, minutes: 50,
      how: "Take trolleybus 59 to Nádraží Veleslavín, then metro A, all on one 90-minute ticket." }
  - { name: Prague main station, aka: [Praha hlavní nádraží], is: station, at: [50.0831, 14.4353], by: walk, minutes: 20,
      how: "The Old Town is a short walk west, and metro C stops beneath the concourse." }
  - { name: Florenc coach station, is: coach, at: [50.0895, 14.4405], by: metro, minutes: 15,
      how: "Metro B reaches Můstek in two stops." }
dishes:
  - { name: svíčková, for: meal, about: "Beef in a creamy root-vegetable sauce, with cranberries and bread dumplings." }
  - { name: roast duck, for: meal, about: "Cooked with caraway and served with red cabbage and potato dumplings." }
  - { name: Czech goulash, for: meal, about: "A dark, thick beef stew topped with raw onion." }
  - { name: smažený sýr, for: meal, diets: [vegetarian], about: "A slab of cheese fried in crumbs, with tartare sauce." }
  - { name: chlebíčky, for: snack, about: "Open sandwiches piled with potato salad, ham and egg." }
  - { name: koláče, for: snack, diets: [vegetarian], about: "Round buns filled with poppy seed, curd cheese or plum jam." }
  - { name: tank pilsner, for: drink, about: "Unpasteurised lager poured with three fingers of wet foam." }
sights:
  - { name: Charles Bridge, aka: [Karlův most], is: landmark, area: Old Town, at: [50.0864, 14.4121], fame: 5, minutes: 40, tags: [history, architecture, views], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "Thirty saints over the Vltava", about: "Begun in 1357, it was the city's only bridge for nearly five centuries.", tip: "Before eight you can have it almost to yourself." }
  - { name: Prague Castle, aka: [Pražský hrad, Old Royal Palace], is: castle, area: Hradčany, at: [50.0899, 14.3990], fame: 5, minutes: 100, tags: [history, architecture], setting: mixed, price: 2, hours: "09:00-16:00; Apr-Oct 09:00-17:00", best: morning, effort: moderate,
      why: "A thousand years of rulers on one ridge", about: "Courtyards lead to the vaulted Vladislav Hall, the window of the 1618 defenestration and St George's Basilica.", tip: "One ticket also covers the cathedral and Golden Lane. Take tram 22 up and walk down." }
  - { name: Old Town Square, aka: [Staroměstské náměstí, Astronomical Clock, Prague astronomical clock, Orloj], is: square, area: Old Town, at: [50.0874, 14.4210], fame: 5, minutes: 40, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The clock of 1410 and its skeleton", about: "Painted houses surround the Hus monument, and the apostles file past on the hour from morning until late evening." }
  - { name: St Vitus Cathedral, aka: [Katedrála svatého Víta], is: church, area: Hradčany, at: [50.0908, 14.4000], fame: 5, minutes: 55, tags: [architecture, religion, art], setting: indoor, price: 2, hours: "Mo-Sa 09:00-16:00; Su 12:00-16:00; Apr-Oct Mo-Sa 09:00-17:00; Apr-Oct Su 12:00-17:00",
      why: "Royal tombs and Mucha's window", about: "Started in 1344 and finished in 1929, with a chapel to St Wenceslas set with polished stones." }
  - { name: Old Jewish Cemetery, aka: [Starý židovský hřbitov, Pinkas Synagogue, Jewish Museum in Prague], is: landmark, area: Josefov, at: [50.0893, 14.4170], fame: 4, minutes: 75, tags: [history, religion], setting: mixed, price: 2, hours: "Su-Fr 09:00-16:30; Apr-Sep Su-Fr 09:00-18:00",
      why: "12,000 stones leaning on each other", about: "Graves lie many layers deep behind the Pinkas Synagogue, whose walls name almost 80,000 victims of the Holocaust.", tip: "The ticket covers the other synagogues. All close on Jewish holidays." }
  - { name: Golden Lane, aka: [Zlatá ulička], is: quarter, area: Hradčany, at: [50.0920, 14.4041], fame: 4, minutes: 35, tags: [history], setting: mixed, price: 2, hours: "09:00-16:00; Apr-Oct 09:00-17:00", kids: great,
      why: "Tiny cottages in the castle wall", about: "Built for guards, with a gallery of armour overhead; Kafka wrote at number 22." }
  - { name: St Nicholas Church, aka: [Kostel svatého Mikuláše], is: church, area: Malá Strana, at: [50.0880, 14.4030], fame: 4, minutes: 35, tags: [architecture, art, religion], setting: indoor, price: 1, hours: "09:00-16:00; Mar-Oct 09:00-17:00",
      why: "Prague baroque at full volume", about: "The Jesuits' green-domed church, with a huge ceiling fresco and an organ that Mozart played." }
  - { name: Petřín Lookout Tower, aka: [Petřínská rozhledna, Petřín Tower], is: viewpoint, area: Petřín, at: [50.0835, 14.3951], fame: 4, minutes: 65, tags: [views, nature], setting: mixed, price: 2, hours: "10:00-18:00; Apr-Sep 10:00-19:30", kids: great, effort: moderate,
      why: "A small Eiffel Tower on a big hill", about: "An iron tower of 1891 with 299 steps, above slopes of fruit trees.", tip: "Check that the rebuilt funicular is running; the level way in is from Strahov." }
  - { name: Old Town Hall Tower, aka: [Staroměstská radnice, Old Town Hall], is: viewpoint, area: Old Town, at: [50.0870, 14.4205], fame: 4, minutes: 45, tags: [views, history], setting: mixed, price: 2, hours: "10:00-19:00; Mo 11:00-19:00",
      why: "Eye to eye with the Týn spires", about: "A ramp or a lift leads to the gallery above the astronomical clock." }
  - { name: Kampa Island, aka: [Kampa], is: park, area: Malá Strana, at: [50.0848, 14.4081], fame: 4, minutes: 40, tags: [nature, views, art], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Mill wheels and giant bronze babies", about: "A riverside lawn divided from the bank by the Devil's Stream." }
  - { name: Strahov Library, aka: [Strahovský klášter, Strahov Monastery], is: landmark, area: Hradčany, at: [50.0861, 14.3890], fame: 4, minutes: 45, tags: [architecture, history, religion], setting: indoor, price: 1, hours: "09:00-12:00,13:00-16:30; Dec 25 off",
      why: "Two frescoed halls of monks' books", about: "The Theological and Philosophical halls are seen from their doorways, with a cabinet of curiosities between." }
  - { name: Vyšehrad fortress, aka: [Vyšehrad], is: park, area: Vyšehrad, at: [50.0644, 14.4190], fame: 4, minutes: 95, tags: [history, views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Quiet ramparts above the river", about: "The legendary first seat of Czech princes, with a painted basilica and the graves of Dvořák and Smetana." }
  - { name: Wenceslas Square, aka: [Václavské náměstí], is: square, area: New Town, at: [50.0814, 14.4275], fame: 4, minutes: 30, tags: [history, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Where the crowds gathered in 1989", about: "A sloping boulevard of hotels and shops that began as a horse market.", tip: "Tram works may fence off the upper half." }
  - { name: Old-New Synagogue, aka: [Staronová synagoga, Old New Synagogue], is: synagogue, area: Josefov, at: [50.0900, 14.4186], fame: 4, minutes: 25, tags: [religion, history], setting: indoor, price: 2, hours: "Su-Th 09:00-16:30; Fr 09:00-14:30",
      why: "In use since about 1270", about: "Europe's oldest active synagogue, with the Golem said to lie in its attic." }
  - { name: Spanish Synagogue, aka: [Španělská synagoga], is: synagogue, area: Josefov, at: [50.0903, 14.4209], fame: 3, minutes: 40, tags: [architecture, religion, history], setting: indoor, price: 2, hours: "Su-Fr 09:00-16:30; Apr-Sep Su-Fr 09:00-18:00",
      why: "Gilded arabesques on every surface", about: "A Moorish revival hall of 1868 with displays on Czech Jews since emancipation." }
  - { name: Lennon Wall, aka: [Lennonova zeď, John Lennon Wall], is: landmark, area: Malá Strana, at: [50.0862, 14.4068], fame: 3, minutes: 15, tags: [art, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Graffiti that the police kept erasing", about: "A garden wall that became a noticeboard of dissent after the singer's death in 1980." }
  - { name: Letná Park, aka: [Letenské sady, Prague Metronome], is: viewpoint, area: Holešovice, at: [50.0947, 14.4160], fame: 3, minutes: 65, tags: [views, nature, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "The bridges lined up below you", about: "A bluff with a summer beer garden and a giant metronome where Stalin's statue stood.", daylight: true }
  - { name: Klementinum, aka: [Clementinum], is: landmark, area: Old Town, at: [50.0867, 14.4165], fame: 3, minutes: 55, tags: [architecture, science, views], setting: indoor, price: 2, hours: "10:00-18:00", effort: moderate, book: advised,
      why: "Old globes and an astronomers' tower", about: "A guided visit to the Jesuit college gives a look into its baroque library and 172 steps to a view." }
  - { name: Municipal House, aka: [Obecní dům], is: landmark, area: Old Town, at: [50.0877, 14.4281], fame: 3, minutes: 65, tags: [architecture, art], setting: indoor, price: 2, hours: "10:00-18:00", kids: dull, book: advised,
      why: "Art nouveau down to the door handles", about: "The civic palace where Czechoslovakia was proclaimed, with a salon painted by Mucha.", tip: "Upstairs rooms are shown on tours whose times change daily." }
  - { name: National Museum, aka: [Národní muzeum], is: museum, area: New Town, at: [50.0790, 14.4308], fame: 3, minutes: 130, tags: [history, science, architecture], setting: indoor, price: 2, hours: "10:00-18:00", kids: great,
      why: "A whale, minerals and a marble stair", about: "Natural and national history in a domed palace, joined by a tunnel to the old communist parliament." }
  - { name: Dancing House, aka: [Tančící dům, Fred and Ginger], is: landmark, area: New Town, at: [50.0755, 14.4142], fame: 3, minutes: 25, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7",
      why: "A glass tower leaning on its partner", about: "Frank Gehry and Vlado Milunić filled a bomb site on the embankment in 1996." }
  - { name: Wallenstein Garden, aka: [Valdštejnská zahrada], is: garden, area: Malá Strana, at: [50.0900, 14.4075], fame: 3, minutes: 40, tags: [nature, architecture], setting: outdoor, price: 0, hours: "Apr-Oct 10:00-18:00", kids: great,
      why: "Peacocks and a wall of fake stalactites", about: "A general's garden of the 1620s, with a carp pond and a towering loggia." }
  - { name: Týn Church, aka: [Church of Our Lady before Týn, Týnský chrám], is: church, area: Old Town, at: [50.0877, 14.4225], fame: 3, minutes: 20, tags: [architecture, religion], setting: indoor, price: 0, hours: "Tu-Sa 10:00-12:00,15:00-17:00",
      why: "Tycho Brahe's tomb under black spires", about: "The Gothic church of the Hussites, entered by a passage through the houses in front." }
  - { name: Nerudova Street, aka: [Nerudova], is: quarter, area: Malá Strana, at: [50.0885, 14.3995], fame: 3, minutes: 30, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "House signs from before street numbers", about: "The last steep stretch of the coronation route, marked by three fiddles, two suns and a green lobster." }
  - { name: Old Town Bridge Tower, aka: [Staroměstská mostecká věž], is: viewpoint, area: Old Town, at: [50.0862, 14.4136], fame: 3, minutes: 35, tags: [views, architecture], setting: mixed, price: 1, hours: "10:00-18:00; Jun-Sep 10:00-20:30", best: sunset, effort: moderate,
      why: "Look down the length of the bridge", about: "Peter Parler's gate has 138 steps and faces the castle as the sun goes down." }
  - { name: Vltava boat trip, aka: [Prague river cruise], is: boat, area: Josefov, at: [50.0927, 14.4180], fame: 3, minutes: 65, tags: [views], setting: mixed, price: 2, hours: "11:00-18:00; Apr-Oct 10:00-21:00", kids: great,
      why: "The castle skyline from the water", about: "Short loops towards Charles Bridge leave from the quay by Čech Bridge." }
  - { name: Heydrich Terror Memorial, aka: [Saints Cyril and Methodius Cathedral, Operation Anthropoid crypt], is: museum, area: New Town, at: [50.0759, 14.4170], fame: 3, minutes: 45, tags: [history], setting: indoor, price: 0, hours: "Tu-Su 09:00-17:00", kids: dull,
      why: "The parachutists' last stand", about: "The church crypt where the men who killed Reinhard Heydrich were cornered in June 1942." }
  - { name: Lobkowicz Palace, aka: [Lobkowiczký palác], is: museum, area: Hradčany, at: [50.0916, 14.4049], fame: 3, minutes: 75, tags: [art, music, history], setting: indoor, price: 2, hours: "10:00-18:00",
      why: "A Bruegel and Beethoven's own scores", about: "One family's collection, confiscated twice and returned twice, with an audio guide in their voices." }
  - { name: National Theatre, aka: [Národní divadlo], is: show, area: New Town, at: [50.0811, 14.4135], fame: 3, minutes: 165, tags: [music, architecture], setting: indoor, price: 3, hours: "Tu-Su 18:45-21:45; Jul-Aug off", best: evening, kids: dull, book: required,
      why: "Czech opera under a golden roof", about: "Paid for twice by public subscription, since it burnt down weeks after opening in 1881.", tip: "Operas have English surtitles." }
  - { name: Rudolfinum, is: show, area: Josefov, at: [50.0899, 14.4155], fame: 3, minutes: 120, tags: [music, architecture], setting: indoor, price: 3, hours: "We-Fr 19:15-21:30; Jul-Aug off", best: evening, kids: dull, book: required,
      why: "The Czech Philharmonic at home", about: "The riverside hall where Dvořák conducted the orchestra's first concert." }
  - { name: Prague Zoo, aka: [Zoo Praha], is: zoo, area: Troja, at: [50.1169, 14.4108], fame: 3, minutes: 240, tags: [animals, nature], setting: outdoor, price: 2, hours: "09:00-16:00; Mar 09:00-17:00; Apr-Oct 09:00-18:00", kids: great, effort: moderate,
      why: "Gorillas, wild horses and a chairlift", about: "A large hillside zoo that helped to save the Przewalski's horse." }
  - { name: Loreta, aka: [Loreto], is: church, area: Hradčany, at: [50.0892, 14.3916], fame: 3, minutes: 50, tags: [religion, art], setting: mixed, price: 2, hours: "10:00-17:00", kids: dull,
      why: "A carillon and 6,222 diamonds", about: "A pilgrims' cloister around a copy of the Virgin's house, with a treasury of monstrances." }
  - { name: Náplavka farmers' market, aka: [Farmářské tržiště Náplavka], is: market, area: New Town, at: [50.0700, 14.4143], fame: 3, minutes: 55, tags: [food, local-life], setting: outdoor, price: 0, hours: "Feb-Dec 20 Sa 08:00-14:00", best: morning,
      why: "Saturday breakfast on the quay", about: "Bakers, cheesemakers and sausage grills set up along the water below Palacký Bridge." }
  - { name: Powder Tower, aka: [Prašná brána, Powder Gate], is: landmark, area: Old Town, at: [50.0872, 14.4278], fame: 3, minutes: 15, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "The start of the coronation route", about: "A blackened ceremonial gate of 1475 that still spans the street." }
  - { name: Trade Fair Palace, aka: [Veletržní palác, National Gallery Prague], is: gallery, area: Holešovice, at: [50.1012, 14.4326], fame: 3, minutes: 135, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "Kupka, Klimt and early Picasso", about: "The national modern collection, in a vast functionalist hall of 1928." }
  - { name: Museum of Communism, aka: [Muzeum komunismu], is: museum, area: New Town, at: [50.0878, 14.4302], fame: 3, minutes: 80, tags: [history], setting: indoor, price: 2, hours: "09:00-20:00", kids: dull,
      why: "Daily life from 1948 to 1989", about: "A text-heavy but clear account, with a reconstructed shop, classroom and interrogation room." }
  - { name: National Technical Museum, aka: [Národní technické muzeum], is: museum, area: Holešovice, at: [50.0974, 14.4249], fame: 3, minutes: 130, tags: [science, history], setting: indoor, price: 2, hours: "Tu-Su 09:00-18:00", kids: great,
      why: "Tatras and locomotives under biplanes", about: "A galleried transport hall, plus floors on printing, cameras and astronomy." }
  - { name: Franz Kafka Museum, aka: [Kafka Museum], is: museum, area: Malá Strana, at: [50.0880, 14.4103], fame: 3, minutes: 60, tags: [history, art], setting: indoor, price: 2, hours: "10:00-18:00", kids: dull,
      why: "Letters and filing cabinets in the dark", about: "A deliberately oppressive display on the writer and his city, in an old brickworks." }
  - { name: Nový Svět, aka: [New World], is: quarter, area: Hradčany, at: [50.0911, 14.3915], fame: 2, minutes: 30, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A village lane behind the castle", about: "Low cottages built for palace servants, most with the word golden in their names." }
  - { name: Vrtba Garden, aka: [Vrtbovská zahrada], is: garden, area: Malá Strana, at: [50.0866, 14.4031], fame: 3, minutes: 35, tags: [nature, views, architecture], setting: outdoor, price: 1, hours: "Apr-Oct 10:00-18:00", effort: moderate,
      why: "Baroque terraces behind a plain door", about: "Box hedges and statues by Matthias Braun climb to a small platform among the roofs." }
  - { name: Infant Jesus of Prague, aka: [Church of Our Lady Victorious, Pražské Jezulátko], is: church, area: Malá Strana, at: [50.0857, 14.4037], fame: 2, minutes: 25, tags: [religion], setting: indoor, price: 0, hours: "Mo-Sa 09:30-17:00; Su 13:00-17:00",
      why: "A wax statue with its own wardrobe", about: "Pilgrims from the Spanish-speaking world come to this Carmelite church, and the robes are shown upstairs." }
  - { name: Head of Franz Kafka, aka: [Hlava Franze Kafky], is: landmark, area: New Town, at: [50.0817, 14.4208], fame: 2, minutes: 15, tags: [art], setting: outdoor, price: 0, hours: "08:00-19:00", kids: great,
      why: "42 mirrored slices that turn", about: "David Černý's steel head scrambles and reassembles behind a shopping centre." }
  - { name: Lucerna Passage, aka: [Palác Lucerna, Lucerna Palace], is: shop, area: New Town, at: [50.0811, 14.4255], fame: 2, minutes: 25, tags: [architecture, art, shopping], setting: indoor, price: 0, hours: "09:00-22:00",
      why: "Wenceslas on an upside-down horse", about: "A marbled arcade with a cinema, built by Václav Havel's grandfather." }
  - { name: Jerusalem Synagogue, aka: [Jubilee Synagogue, Jeruzalémská synagoga], is: synagogue, area: New Town, at: [50.0847, 14.4320], fame: 2, minutes: 35, tags: [architecture, religion], setting: indoor, price: 1, hours: "Apr-Oct Su-Fr 10:00-17:00",
      why: "Candy stripes and art nouveau", about: "Opened in 1906 to replace synagogues lost in the clearance of the ghetto." }
  - { name: Žižkov Television Tower, aka: [Žižkovská věž], is: viewpoint, area: Vinohrady, at: [50.0810, 14.4511], fame: 2, minutes: 50, tags: [views, architecture], setting: indoor, price: 2, hours: "09:00-23:00",
      why: "A rocket with babies crawling up it", about: "The last big work of the communist years has viewing pods at 93 metres." }
  - { name: Riegrovy sady, aka: [Rieger Gardens], is: park, area: Vinohrady, at: [50.0803, 14.4410], fame: 2, minutes: 50, tags: [views, local-life, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Sunset on the grass with the locals", about: "A sloping lawn that faces the castle, near a big summer beer garden." }
  - { name: Jiřák farmers' market, aka: [Náměstí Jiřího z Poděbrad], is: market, area: Vinohrady, at: [50.0779, 14.4495], fame: 2, minutes: 40, tags: [food, local-life, architecture], setting: outdoor, price: 0, hours: "Feb-Dec 20 We-Sa 08:00-14:00", best: morning,
      why: "Stalls below a giant glass clock", about: "Produce and pastries in front of Jože Plečnik's Church of the Sacred Heart." }
  - { name: Convent of St Agnes, aka: [Anežský klášter], is: gallery, area: Josefov, at: [50.0923, 14.4240], fame: 2, minutes: 75, tags: [art, history, religion], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "Gothic Madonnas in a quiet cloister", about: "Bohemian medieval art in a convent founded by a princess in the 1230s." }
  - { name: DOX Centre for Contemporary Art, aka: [DOX], is: gallery, area: Holešovice, at: [50.1068, 14.4473], fame: 2, minutes: 90, tags: [art, architecture], setting: indoor, price: 2, hours: "We-Su 12:00-18:00",
      why: "A wooden airship on a factory roof", about: "Politically minded exhibitions in a former metalworks." }
  - { name: Museum Kampa, is: gallery, area: Malá Strana, at: [50.0840, 14.4085], fame: 2, minutes: 65, tags: [art], setting: indoor, price: 2, hours: "10:00-18:00", kids: dull,
      why: "Kupka's abstracts in a river mill", about: "Central European modern art collected in exile by Meda Mládková." }
  - { name: House of the Black Madonna, aka: [Dům U Černé Matky Boží, Czech Cubism Museum], is: museum, area: Old Town, at: [50.0870, 14.4254], fame: 2, minutes: 45, tags: [art, architecture], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "Cubism applied to sofas and teacups", about: "Josef Gočár's faceted department store of 1912, with a staircase shaped like a light bulb." }
  - { name: Estates Theatre, aka: [Stavovské divadlo], is: show, area: Old Town, at: [50.0860, 14.4237], fame: 2, minutes: 170, tags: [music, history], setting: indoor, price: 3, hours: "18:45-21:50; Jul-Aug off", best: evening, kids: dull, book: required,
      why: "Where Don Giovanni was first sung", about: "A blue and gold house in which Mozart himself conducted in 1787.", tip: "Opera alternates with plays in Czech, so look at the programme." }
  - { name: Reduta Jazz Club, aka: [Reduta], is: nightlife, area: New Town, at: [50.0820, 14.4186], fame: 2, minutes: 110, tags: [music, nightlife], setting: indoor, price: 2, hours: "19:00-23:30", best: evening, kids: no, book: advised,
      why: "A jazz cellar going since the 1950s", about: "Red plush benches face the stage where Bill Clinton played the saxophone." }
  - { name: Jazz Dock, is: nightlife, area: Malá Strana, at: [50.0774, 14.4085], fame: 2, minutes: 110, tags: [music, nightlife], setting: indoor, price: 2, hours: "19:00-01:00", best: evening, kids: no, book: advised,
      why: "Live sets at the level of the river", about: "A glass-walled club on a backwater, often with two bands a night." }
  - { name: Náplavka embankment bars, aka: [Náplavka], is: nightlife, area: New Town, at: [50.0720, 14.4139], fame: 3, minutes: 75, tags: [nightlife, local-life, views], setting: outdoor, price: 1, hours: "May-Sep 16:00-23:00", best: evening,
      why: "A beer with your feet over the water", about: "Moored barges and round-doored vaults in the river wall serve the summer crowd." }
  - { name: U Zlatého tygra, aka: [The Golden Tiger], is: nightlife, area: Old Town, at: [50.0858, 14.4180], fame: 2, minutes: 65, tags: [nightlife, local-life], setting: indoor, price: 1, hours: "15:00-23:00", best: evening, kids: no,
      why: "Bohumil Hrabal's regular pub", about: "Shared tables where pilsner keeps arriving until you say stop.", tip: "Bring cash, and ask before taking a seat." }
  - { name: Petřín Mirror Maze, aka: [Zrcadlové bludiště], is: activity, area: Petřín, at: [50.0833, 14.3965], fame: 2, minutes: 25, tags: [adventure], setting: indoor, price: 1, hours: "10:00-18:00", kids: great,
      why: "Distorting mirrors in a toy castle", about: "A fairground pavilion left over from the exhibition of 1891." }
  - { name: Stromovka, aka: [Royal Game Reserve], is: park, area: Holešovice, at: [50.1055, 14.4210], fame: 2, minutes: 70, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Oaks and ponds in a king's deer park", about: "Flat paths and playgrounds, with a footbridge leading on to Troja." }
  - { name: Troja Château, aka: [Trojský zámek, Troja Palace], is: palace, area: Troja, at: [50.1164, 14.4129], fame: 2, minutes: 70, tags: [architecture, art], setting: mixed, price: 1, hours: "Apr-Oct Tu-Su 10:00-18:00; Apr-Oct Fr 13:00-18:00",
      why: "Gods fight Titans on the garden stair", about: "A red and white summer villa whose main hall flatters the Habsburgs in paint." }
  - { name: Prague Botanical Garden, aka: [Botanická zahrada Praha, Fata Morgana], is: garden, area: Troja, at: [50.1205, 14.4150], fame: 2, minutes: 100, tags: [nature, views], setting: mixed, price: 1, hours: "Tu-Su 09:00-16:00; Mar-Oct Tu-Su 09:00-18:00", effort: moderate,
      why: "A jungle glasshouse and a vineyard", about: "Hillside gardens with a Japanese corner, where tropical butterflies hatch in spring." }
  - { name: Vítkov Hill, aka: [National Monument at Vítkov, Vítkov], is: viewpoint, area: Vinohrady, at: [50.0885, 14.4495], fame: 2, minutes: 55, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "A one-eyed general on a colossal horse", about: "Jan Žižka's statue fronts a granite hall that once displayed an embalmed communist president." }
  - { name: Schwarzenberg Palace, aka: [Schwarzenberský palác], is: gallery, area: Hradčany, at: [50.0889, 14.3967], fame: 2, minutes: 75, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "Dürer's Feast of the Rose Garlands", about: "Old masters behind a sgraffito front, a minute from the castle gate." }
  - { name: Basilica of St James, aka: [Bazilika svatého Jakuba], is: church, area: Old Town, at: [50.0883, 14.4248], fame: 2, minutes: 20, tags: [religion, art], setting: indoor, price: 0, hours: "Tu-Sa 09:30-12:00,14:00-15:30",
      why: "A thief's arm hangs inside the door", about: "A long baroque nave behind the Ungelt merchants' courtyard, known for its organ." }
  - { name: Bethlehem Chapel, aka: [Betlémská kaple], is: church, area: Old Town, at: [50.0843, 14.4175], fame: 1, minutes: 30, tags: [history, religion], setting: indoor, price: 1, hours: "10:00-17:30; Dec 31 off", kids: dull,
      why: "The pulpit of Jan Hus", about: "A 1950s reconstruction of the barn-like hall where he preached in Czech." }
  - { name: Museum of Decorative Arts, aka: [Uměleckoprůmyslové museum], is: museum, area: Josefov, at: [50.0898, 14.4165], fame: 1, minutes: 70, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "Bohemian glass, clocks and posters", about: "Centuries of European design in a building whose windows overlook the Jewish cemetery." }
  - { name: Franciscan Garden, aka: [Františkánská zahrada], is: garden, area: New Town, at: [50.0822, 14.4232], fame: 1, minutes: 20, tags: [nature, local-life], setting: outdoor, price: 0, hours: "08:00-19:00",
      why: "Roses a step from Wenceslas Square", about: "A friars' plot enclosed by buildings, with benches and a small playground." }
  - { name: Havel's Market, aka: [Havelské tržiště], is: market, area: Old Town, at: [50.0848, 14.4210], fame: 2, minutes: 20, tags: [shopping], setting: outdoor, price: 0, hours: "09:00-18:00", best: morning,
      why: "Puppets on a market street of 1232", about: "One row of stalls selling wooden toys, spa wafers and fruit.", tip: "Berries are priced by 100 grams, not by the punnet." }
  - { name: Střelecký Island, aka: [Střelecký ostrov, Shooters' Island], is: park, area: Malá Strana, at: [50.0815, 14.4100], fame: 1, minutes: 30, tags: [nature, views], setting: outdoor, price: 0, hours: "07:00-20:00", kids: great,
      why: "Shade and swans in midstream", about: "The archers' old practice ground, reached by stairs or a lift from Legion Bridge." }
eateries:
  - { name: Lokál Dlouhááá, aka: [Lokál], area: Old Town, at: [50.0907, 14.4257], cuisine: [czech, pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:00-23:30; Su 11:00-22:00", book: advised,
      why: "Canteen classics and very fresh pilsner" }
  - { name: Lokál U Bílé kuželky, area: Malá Strana, at: [50.0876, 14.4081], cuisine: [czech, pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:30-22:00", book: advised,
      why: "Fried cheese a minute from the bridge" }
  - { name: Café Louvre, area: New Town, at: [50.0821, 14.4187], cuisine: [cafe, czech], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "09:00-23:00",
      why: "Einstein's café, with billiard tables" }
  - { name: Café Savoy, area: Malá Strana, at: [50.0809, 14.4072], cuisine: [cafe, czech], price: 3, serves: [breakfast, lunch, dinner], hours: "09:00-22:00", book: advised,
      why: "Choux rings under a painted ceiling" }
  - { name: Café Imperial, area: New Town, at: [50.0899, 14.4328], cuisine: [czech, cafe], price: 3, serves: [breakfast, lunch, dinner], hours: "07:00-23:00", book: advised,
      why: "Dill soup in a room made of ceramics" }
  - { name: Café Slavia, aka: [Kavárna Slavia], area: Old Town, at: [50.0817, 14.4134], cuisine: [cafe, czech], price: 2, serves: [lunch, dinner, snack], hours: "10:00-22:00",
      why: "The dissidents' window on the river" }
  - { name: U Fleků, area: New Town, at: [50.0788, 14.4171], cuisine: [czech, pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:00-23:00",
      why: "A brewery since 1499, with accordion", tip: "The shots that waiters offer are not free." }
  - { name: U Medvídků, area: Old Town, at: [50.0829, 14.4187], cuisine: [czech, pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:30-22:00",
      why: "Roast pork and Budvar in a big hall" }
  - { name: U Pinkasů, area: New Town, at: [50.0832, 14.4234], cuisine: [czech, pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:00-22:30",
      why: "The first in Prague to pour pilsner" }
  - { name: Lehká hlava, aka: [Clear Head], area: Old Town, at: [50.0843, 14.4146], cuisine: [vegetarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "12:00-22:00", book: advised,
      why: "Meat-free plates under a starry vault" }
  - { name: Maitrea, area: Old Town, at: [50.0886, 14.4226], cuisine: [vegetarian, czech], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "12:00-22:00",
      why: "Svíčková without the beef" }
  - { name: Naše maso, area: Old Town, at: [50.0906, 14.4268], cuisine: [czech, burgers], price: 1, serves: [lunch, snack], hours: "Mo-Sa 11:00-21:00",
      why: "Meatloaf at the butcher's counter" }
  - { name: Kantýna, area: New Town, at: [50.0833, 14.4291], cuisine: [czech, grill], price: 2, serves: [lunch, dinner], hours: "11:30-22:00",
      why: "Meat by weight in a former bank" }
  - { name: La Degustation Bohême Bourgeoise, area: Josefov, at: [50.0911, 14.4250], cuisine: [czech, fine-dining], price: 4, serves: [dinner], hours: "Tu-Sa 18:00-23:30", book: required, kids: no,
      why: "Old Bohemian recipes in small courses" }
  - { name: Strahov Monastery Brewery, aka: [Klášterní pivovar Strahov], area: Hradčany, at: [50.0869, 14.3883], cuisine: [czech, pub], price: 2, serves: [lunch, dinner, drinks], hours: "10:00-22:00",
      why: "Goulash and St Norbert amber" }
  - { name: Kuchyň, area: Hradčany, at: [50.0891, 14.3978], cuisine: [czech], price: 3, serves: [lunch, dinner], hours: "11:30-22:00", book: advised,
      why: "Stews on a terrace by the castle gate" }
  - { name: U Modré kachničky, aka: [The Blue Duckling], area: Malá Strana, at: [50.0850, 14.4055], cuisine: [czech], price: 4, serves: [lunch, dinner], hours: "12:00-16:00,18:30-23:00", book: advised, kids: dull,
      why: "Duck and game among antiques" }
  - { name: U Kroka, area: Vyšehrad, at: [50.0668, 14.4178], cuisine: [czech], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", book: advised,
      why: "Rabbit and dumplings below the fortress" }
  - { name: Vinohradský pivovar, area: Vinohrady, at: [50.0752, 14.4575], cuisine: [czech, pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:00-22:00",
      why: "Unfiltered lager away from the crowds" }
  - { name: Cukrárna Myšák, aka: [Myšák], area: New Town, at: [50.0814, 14.4243], cuisine: [dessert, cafe], price: 2, serves: [breakfast, snack], diets: [vegetarian], hours: "09:00-19:00", kids: great,
      why: "Sundaes at a confectioner's of 1911" }
dayTrips:
  - name: Kutná Hora
    at: [49.9484, 15.2682]
    by: train
    minutes: 80
    how: "Fast trains from the main station take under an hour. Sedlec is near the stop, and a bus or branch train goes on to the centre."
    about: "The silver-mining town that paid for medieval Prague."
    sights:
      - { name: Sedlec Ossuary, aka: [Kostnice Sedlec, Bone Church], is: church, at: [49.9618, 15.2883], fame: 4, minutes: 40, tags: [history, religion], setting: indoor, price: 1, hours: "09:00-16:00; Apr-Sep 09:00-18:00", best: morning, book: advised,
          why: "A chandelier of human bones", about: "The remains of some 40,000 people, arranged by a woodcarver in 1870.", tip: "Photography is not allowed." }
      - { name: St Barbara's Church, aka: [Chrám svaté Barbory], is: church, at: [49.9449, 15.2636], fame: 4, minutes: 60, tags: [architecture, religion, art], setting: indoor, price: 1, hours: "10:00-16:00; Apr-Oct 09:00-18:00",
          why: "The miners' rival to St Vitus", about: "Three tent roofs cover flowering vaults and frescoes of men minting coins." }
      - { name: Czech Museum of Silver, aka: [Hrádek, České muzeum stříbra], is: museum, at: [49.9478, 15.2654], fame: 3, minutes: 95, tags: [history, adventure], setting: indoor, price: 1, hours: "Apr-Oct Tu-Su 09:00-17:00", effort: moderate, book: advised,
          why: "Down a medieval mine with a lamp", about: "A tour in white smocks through very narrow galleries, for ages seven and up." }
    eateries:
      - { name: Dačický, at: [49.9487, 15.2648], cuisine: [czech], price: 2, serves: [lunch, dinner], hours: "11:00-22:00",
          why: "Boar goulash in a timbered hall" }
  - name: Karlštejn
    at: [49.9360, 14.1840]
    by: train
    minutes: 65
    around: taxi
    how: "Suburban trains towards Beroun take about 40 minutes. The castle is a half-hour walk uphill from the station."
    about: "A village in the wooded Berounka valley, under the castle built to guard the imperial crown."
    sights:
      - { name: Karlštejn Castle, aka: [Hrad Karlštejn, Karlštejn], is: castle, at: [49.9394, 14.1880], fame: 4, minutes: 120, tags: [history, architecture, views], setting: mixed, price: 2, hours: "Mar-Oct Tu-Su 10:00-16:00; Nov Fr-Su 10:00-15:00", effort: moderate, kids: great, book: advised,
          why: "Charles IV's stepped treasure house", about: "Three rising towers of 1348, shown by guided tour.", tip: "The jewelled Chapel of the Holy Cross needs a separate summer tour, booked well ahead." }
      - { name: Bubovice waterfalls walk, aka: [Bubovické vodopády], is: hike, at: [49.9408, 14.1850], fame: 2, minutes: 130, tags: [nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
          why: "Oak woods of the Bohemian Karst", about: "The red-marked trail leads from the castle to small mossy cascades, which are often dry in summer." }
  - name: Terezín
    aka: [Theresienstadt]
    at: [50.5110, 14.1505]
    by: bus
    minutes: 80
    how: "Buses towards Litoměřice leave from Letňany, at the end of metro C, and take about 50 minutes."
    about: "A Habsburg garrison town that the Nazis used as a ghetto and transit camp."
    sights:
      - { name: Small Fortress, aka: [Malá pevnost, Terezín Memorial], is: museum, at: [50.5133, 14.1650], fame: 4, minutes: 110, tags: [history], setting: mixed, price: 2, hours: "09:00-16:30; Dec 25,Dec 26,Jan 1 off", kids: no,
          why: "The Gestapo prison, left as found", about: "Cells, yards and tunnels behind the national cemetery." }
      - { name: Ghetto Museum, aka: [Muzeum ghetta], is: museum, at: [50.5122, 14.1510], fame: 4, minutes: 70, tags: [history], setting: indoor, price: 2, hours: "09:00-17:30; Dec 25,Dec 26,Jan 1 off", kids: dull,
          why: "The children's drawings and names", about: "A former school records the 140,000 Jews who were sent through the town." }
      - { name: Magdeburg Barracks, aka: [Magdeburská kasárna], is: museum, at: [50.5085, 14.1520], fame: 3, minutes: 50, tags: [history, art, music], setting: indoor, price: 2, hours: "09:00-17:30; Dec 25,Dec 26,Jan 1 off", kids: dull,
          why: "Music and theatre made in captivity", about: "The seat of the Jewish council, with a reconstructed dormitory." }
